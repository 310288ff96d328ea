import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { DiscardDialog } from './DiscardDialog';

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
    <DiscardDialog
      onKeep={closeDialog}
      onDiscard={() => {
        closeDialog();
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
