import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useReceiptText } from '../../hooks/useArchive';
import { splitIntoBlocks } from '../../libs/receipts/textBlocks';
import type { ScreenProps } from '../../types/navigation';

function SourceText({ text }: { text: string }) {
  return (
    <ScrollContent>
      <Footnote>
        Member, card, name and address details were left out before this text
        was stored.
      </Footnote>
      <Card>
        <Column>
          {splitIntoBlocks(text).map((block, index) => (
            <Text
              key={index}
              selectable
              isNumeric
              variant="caption"
              color="ink"
            >
              {block}
            </Text>
          ))}
        </Column>
      </Card>
    </ScrollContent>
  );
}

export function ReceiptTextScreen({
  navigation,
  route,
}: ScreenProps<'ReceiptText'>) {
  const query = useReceiptText(route.params.receiptId);
  return (
    <Screen header={<Header title="Original text" />}>
      <QueryView query={query}>
        {text =>
          text ? (
            <SourceText text={text} />
          ) : (
            <EmptyState
              icon="document-text-outline"
              title="No text was kept"
              message="This receipt came without a text of its own. Its lines and totals are all stored."
            >
              <Button label="Back to receipt" onPress={navigation.goBack} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
