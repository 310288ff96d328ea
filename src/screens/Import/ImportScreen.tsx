import { useEffect, useEffectEvent, useState } from 'react';
import { useImportReview, useImportSave } from '../../hooks/useImport';
import { usePendingFilesStore } from '../../hooks/useIncomingFiles';
import type { ScreenProps } from '../../types/navigation';
import { PasteStep } from './PasteStep';
import { ReadingStep } from './ReadingStep';
import { ReviewStep } from './ReviewStep';
import { StartStep } from './StartStep';

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>) {
  /** Null unless the paste step is open or lies behind the review. */
  const [pastedText, setPastedText] = useState<string | null>(null);
  const save = useImportSave();
  const { review, setReview, isReading, progress, cancelReading } =
    useImportReview(save.isSaving);

  function clearReview() {
    save.resetSave();
    setReview([]);
  }

  const finishImport = useEffectEvent(() => {
    // Files that arrived during the save start the next review.
    if (usePendingFilesStore.getState().files.length > 0) {
      clearReview();
    } else if (route.params?.returnsToHome) {
      navigation.popTo('Tabs', { screen: 'Home' });
    } else {
      navigation.popTo('Tabs', {
        screen: 'Receipts',
        params: { section: 'receipts' },
      });
    }
  });

  // An effect, because the step must first render without its Back handler.
  useEffect(() => {
    if (save.isSaved) {
      finishImport();
    }
  }, [save.isSaved]);

  if (isReading) {
    return <ReadingStep progress={progress} onCancel={cancelReading} />;
  }
  if (review.length > 0) {
    return (
      <ReviewStep
        review={review}
        save={save}
        onChange={setReview}
        onBack={clearReview}
      />
    );
  }
  if (pastedText !== null) {
    return (
      <PasteStep
        text={pastedText}
        onChangeText={setPastedText}
        onReview={setReview}
        onBack={() => setPastedText(null)}
      />
    );
  }
  return <StartStep onPaste={() => setPastedText('')} />;
}
