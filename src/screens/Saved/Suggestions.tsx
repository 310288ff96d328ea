import { differenceBy } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { DividedRows } from '../../components/DividedRows';
import { ProductRow } from '../../components/ProductRow';
import { SaveButton } from '../../components/SaveButton';
import { SectionHeader } from '../../components/SectionHeader';
import { Column, Row } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRepeatBuys } from '../../hooks/useRepeatBuys';
import { formatCount } from '../../libs/text';
import type { SavedEntry } from '../../types/saved';

/** Suggestions stay until this many products are saved, so several can be saved in a row. */
const SUGGESTION_COUNT = 5;

export function Suggestions({ savedEntries }: { savedEntries: SavedEntry[] }) {
  const navigation = useAppNavigation();
  const { data } = useRepeatBuys(SUGGESTION_COUNT);
  const suggestions = differenceBy(
    data?.isLocked === false ? data.value.repeatBuys : [],
    savedEntries,
    item => item.itemNumber,
  );
  if (suggestions.length === 0 || savedEntries.length >= SUGGESTION_COUNT) {
    return null;
  }
  return (
    <Column>
      <SectionHeader title="You buy these often" />
      <DividedRows>
        {suggestions.map(({ itemNumber, name, category, purchaseCount }) => (
          <Row key={itemNumber} style={styles.row}>
            <Column fill>
              <ProductRow
                category={category}
                title={name}
                details={[`Bought ${formatCount(purchaseCount, 'time')}`]}
                onPress={() =>
                  navigation.navigate('ItemDetail', { itemNumber })
                }
              />
            </Column>
            <SaveButton itemNumber={itemNumber} name={name} />
          </Row>
        ))}
      </DividedRows>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Aligns the heart, not its touch target, with the screen margin.
  row: { marginRight: -10 },
});
