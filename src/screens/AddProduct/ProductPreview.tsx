import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ProductRow } from '../../components/ProductRow';
import { useItemLookup } from '../../hooks/useSaved';
import { formatMoney } from '../../libs/money';
import type { ItemLookup, SavedProduct } from '../../types/saved';

function describeItem({ knownName, lastPaid }: ItemLookup): string {
  if (lastPaid !== null) {
    return `Last paid ${formatMoney(lastPaid)}`;
  }
  return knownName === null
    ? "Not in your receipts or offers yet. You'll get an alert if it goes on offer."
    : "You haven't bought this yet.";
}

interface Props {
  draft: Pick<SavedProduct, 'itemNumber' | 'name' | 'customName'>;
}

/** Shows what the typed number refers to, so that a typo is noticed before saving. */
export function ProductPreview({ draft }: Props) {
  const { data: lookup } = useItemLookup(draft.itemNumber);
  if (!lookup) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ProductRow
        category={lookup.category ?? 'other'}
        title={lookup.knownName ?? draft.customName ?? draft.name}
        details={[describeItem(lookup)]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
