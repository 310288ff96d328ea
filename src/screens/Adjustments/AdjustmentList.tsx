import { partition } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { CatalogBanner } from '../../components/CatalogBanner';
import { Footnote } from '../../components/Footnote';
import { createSection, List } from '../../components/List';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ADJUSTMENT_DISCLAIMER } from '../../libs/disclaimers';
import { formatMoney } from '../../libs/money';
import { spacing } from '../../libs/theme/layout';
import type {
  AdjustmentCandidate,
  AdjustmentDetails,
} from '../../types/adjustment';
import type { LoadedCatalogStatus } from '../../types/catalog';
import { AdjustmentCard } from './AdjustmentCard';

interface Heading {
  id: string;
  title: string;
  caption?: string;
}

type ListItem = Heading | AdjustmentCandidate;

const CHECK_HEADING = {
  id: 'check',
  title: 'Worth checking',
  caption: 'Not in the total',
};
const MARKED_HEADING = { id: 'marked', title: 'Received or dismissed' };

function createListItems(details: AdjustmentDetails): ListItem[] {
  const [possible, toCheck] = partition(
    details.candidates,
    candidate => candidate.standing === 'possible',
  );
  return [
    ...possible,
    ...createSection(CHECK_HEADING, toCheck),
    ...createSection(MARKED_HEADING, details.markedCandidates),
  ];
}

function renderItem({ item }: { item: ListItem }) {
  return 'title' in item ? (
    <SectionHeader title={item.title} caption={item.caption} />
  ) : (
    <View style={styles.item}>
      <AdjustmentCard candidate={item} />
    </View>
  );
}

interface Props {
  details: AdjustmentDetails;
  status: LoadedCatalogStatus;
}

export function AdjustmentList({ details, status }: Props) {
  const { totalAmount } = details;
  return (
    <List
      data={createListItems(details)}
      keyExtractor={item => item.id}
      getItemType={item => ('title' in item ? 'heading' : 'candidate')}
      renderItem={renderItem}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <CatalogBanner status={status} />
          <Column accessible>
            <Text variant="caption">Possible adjustments, before tax</Text>
            <Text variant={totalAmount > 0 ? 'display' : 'headline'}>
              {totalAmount > 0
                ? `Up to ${formatMoney(totalAmount)}`
                : 'None right now'}
            </Text>
          </Column>
          <Footnote>{ADJUSTMENT_DISCLAIMER}</Footnote>
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  item: { paddingBottom: spacing.md },
});
