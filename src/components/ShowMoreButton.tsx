import { Button } from './Button';

export function ShowMoreButton({ onPress }: { onPress(): void }) {
  return (
    <Button isCompact variant="outlined" label="Show more" onPress={onPress} />
  );
}
