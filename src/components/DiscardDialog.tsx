import { Button } from './Button';
import { Dialog } from './Dialog';

interface Props {
  onKeep(): void;
  onDiscard(): void;
}

export function DiscardDialog({ onKeep, onDiscard }: Props) {
  return (
    <Dialog
      title="Discard what you entered?"
      message="It hasn't been saved yet."
      onDismiss={onKeep}
    >
      <Button label="Keep editing" onPress={onKeep} />
      <Button variant="outlined" label="Discard" onPress={onDiscard} />
    </Dialog>
  );
}
