import { useAppNavigation } from '../hooks/useAppNavigation';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { ImportButton } from './ImportButton';

interface Props {
  icon: IconName;
  message: string;
}

export function NoReceiptsState({ icon, message }: Props) {
  const navigation = useAppNavigation();
  return (
    <EmptyState icon={icon} title="No receipts yet" message={message}>
      <ImportButton />
      <Button
        variant="outlined"
        label="Connect account"
        onPress={() => navigation.navigate('Account')}
      />
    </EmptyState>
  );
}
