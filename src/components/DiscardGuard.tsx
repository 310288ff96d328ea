import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** Asks before the screen closes while it holds unsaved input. */
export function DiscardGuard({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}) {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    setBlockedAction(data.action),
  );

  if (!blockedAction) {
    return null;
  }
  const closeDialog = () => setBlockedAction(undefined);
  return (
    <Dialog
      title="Discard what you entered?"
      message="It hasn't been saved yet."
      onDismiss={closeDialog}
    >
      <Button label="Keep editing" onPress={closeDialog} />
      <Button
        variant="outlined"
        label="Discard"
        onPress={() => {
          closeDialog();
          navigation.dispatch(blockedAction);
        }}
      />
    </Dialog>
  );
}
