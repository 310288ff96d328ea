import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Header } from '../../components/Header';
import { InfoRow } from '../../components/InfoRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useChooseFiles } from '../../hooks/useImport';
import { LIMITS_TEXT } from '../../libs/imports/messages';
import { StepIntroduction } from './StepIntroduction';

export function StartStep({ onPaste }: { onPaste(): void }) {
  const chooseFiles = useChooseFiles();
  return (
    <Screen
      header={<Header title="Import" />}
      footer={
        <>
          <Button label="Choose files" onPress={chooseFiles} />
          <Button variant="outlined" label="Paste text" onPress={onPaste} />
        </>
      }
    >
      <ScrollContent>
        <StepIntroduction
          icon="receipt-outline"
          title="Add your receipts"
          message="Choose one file or many. They're read on this phone, and you see them before anything is saved."
        />
        <InfoRow
          icon="globe-outline"
          title="From the retailer's website"
          message="Sign in and open your warehouse purchases under Orders. View a receipt, then print it and save it as a PDF."
        />
        <InfoRow
          icon="scan-outline"
          title="From paper"
          message="Take a photo, copy the text in it, and paste it here."
        />
        <InfoRow
          icon="albums-outline"
          title="Years at once"
          message="Choose a Haulbook backup, or a history file (JSON) from the retailer."
        />
        <Footnote>{LIMITS_TEXT}</Footnote>
      </ScrollContent>
    </Screen>
  );
}
