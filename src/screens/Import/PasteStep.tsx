import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { useReviewText } from '../../hooks/useImport';
import { describePasteFailure } from '../../libs/imports/messages';
import { spacing } from '../../libs/theme/layout';
import type { ImportReview } from '../../types/imports';
import { Step } from './Step';

interface Props {
  text: string;
  onChangeText(text: string): void;
  onReview(review: ImportReview): void;
  onBack(): void;
}

export function PasteStep({ text, onChangeText, onReview, onBack }: Props) {
  const { mutate: reviewText, isPending } = useReviewText();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const hasText = text.trim() !== '';

  function handleReview(review: ImportReview) {
    const failure = review.find(file => file.type === 'failure');
    if (failure) {
      setErrorMessage(describePasteFailure(failure.reason));
    } else {
      onReview(review);
    }
  }

  return (
    <Step
      title="Paste text"
      onBack={onBack}
      hasUnsavedInput={hasText}
      footer={
        <Button
          label="Preview"
          isDisabled={!hasText}
          isBusy={isPending}
          onPress={() => reviewText(text, { onSuccess: handleReview })}
        />
      }
    >
      <Column fill gap="xs" style={styles.content}>
        <Text variant="captionStrong">Receipt text</Text>
        <TextInput
          multiline
          autoFocus
          aria-label="Receipt text"
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          placeholder="Paste the whole receipt, from the warehouse's name at the top to the date at the bottom."
          value={text}
          onChangeText={nextText => {
            setErrorMessage(null);
            onChangeText(nextText);
          }}
          style={styles.input}
        />
        {errorMessage && (
          <Text role="alert" aria-live="polite" variant="caption" color="error">
            {errorMessage}
          </Text>
        )}
      </Column>
    </Step>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  input: { flex: 1, paddingTop: spacing.md, textAlignVertical: 'top' },
});
