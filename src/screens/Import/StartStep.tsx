import { Button } from '../../components/Button';
import { Footnote } from '../../components/Footnote';
import { Header } from '../../components/Header';
import { IconHeading } from '../../components/IconHeading';
import { InfoRow } from '../../components/InfoRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useChooseFiles } from '../../hooks/useImport';
import { LIMITS_TEXT } from '../../libs/imports/messages';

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
        <IconHeading
          icon="receipt-outline"
          title="Add your receipts"
          message="They're read on this phone, and nothing is saved until you confirm."
        />
        <InfoRow
          icon="globe-outline"
          title="From the retailer's website"
          message="Open a warehouse receipt in your order history and print it to PDF. You can choose many files at once."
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
