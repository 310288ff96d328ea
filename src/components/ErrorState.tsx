import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function ErrorState({ onRetry }: { onRetry(): void }) {
  return (
    <EmptyState
      isError
      icon="alert-circle-outline"
      title="Something went wrong"
      message="This screen couldn't load. Your receipts are unchanged."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
