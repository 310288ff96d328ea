import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { DiscardDialog } from '../../components/DiscardDialog';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

interface Props {
  title: string;
  onBack(): void;
  /** While saving, the screen must be free to close. */
  isSaving?: boolean;
  hasUnsavedInput?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A step of Import, in which Back returns to the previous step instead of closing. */
export function Step({
  title,
  onBack,
  isSaving = false,
  hasUnsavedInput = false,
  footer,
  children,
}: Props) {
  const isFocused = useIsFocused();
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  usePreventRemove(isFocused && !isSaving, () =>
    hasUnsavedInput ? setIsAskingToDiscard(true) : onBack(),
  );

  return (
    <Screen header={<Header title={title} />} footer={footer}>
      {children}
      {isAskingToDiscard && (
        <DiscardDialog
          onKeep={() => setIsAskingToDiscard(false)}
          onDiscard={onBack}
        />
      )}
    </Screen>
  );
}
