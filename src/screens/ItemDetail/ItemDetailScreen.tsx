import { StyleSheet } from 'react-native';
import { Divider } from '../../components/Divider';
import { Footnote } from '../../components/Footnote';
import { Header } from '../../components/Header';
import { HistoryRow } from '../../components/HistoryRow';
import { List } from '../../components/List';
import { QueryView } from '../../components/QueryView';
import { SaveButton } from '../../components/SaveButton';
import { Screen } from '../../components/Screen';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { Column } from '../../components/Stack';
import { useItemDetail } from '../../hooks/useItemDetail';
import { useRowLimit } from '../../hooks/useRowLimit';
import { useSavedProduct } from '../../hooks/useSaved';
import { AVAILABILITY_DISCLAIMER } from '../../libs/disclaimers';
import { spacing } from '../../libs/theme/layout';
import type { ItemDetail } from '../../types/item';
import type { ScreenProps } from '../../types/navigation';
import type { SavedProduct } from '../../types/saved';
import { ItemSummary } from './ItemSummary';
import { SavedProductSection } from './SavedProductSection';

function getName(item: ItemDetail, product?: SavedProduct | null): string {
  return item.name ?? product?.name ?? `Item #${item.itemNumber}`;
}

interface ContentProps {
  item: ItemDetail;
  product: SavedProduct | null;
}

function ItemContent({ item, product }: ContentProps) {
  const { rowLimit, showMoreRows } = useRowLimit();
  const { itemNumber, offers, receipts, history } = item;
  const entries = history.isLocked ? receipts : history.value.entries;
  return (
    <List
      data={entries.slice(0, rowLimit)}
      keyExtractor={entry => entry.receipt.id}
      renderItem={({ item: entry }) => (
        <HistoryRow itemNumber={itemNumber} entry={entry} />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <ItemSummary
          item={item}
          title={product?.customName ?? getName(item, product)}
        />
      }
      ListFooterComponent={
        <Column gap="md" style={styles.footer}>
          {entries.length > rowLimit && (
            <ShowMoreButton onPress={showMoreRows} />
          )}
          {product && <SavedProductSection product={product} />}
          {offers.length > 0 && <Footnote>{AVAILABILITY_DISCLAIMER}</Footnote>}
        </Column>
      }
    />
  );
}

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>) {
  const { itemNumber } = route.params;
  const itemQuery = useItemDetail(itemNumber);
  const productQuery = useSavedProduct(itemNumber);
  const saveButton = itemQuery.data && (
    <SaveButton
      itemNumber={itemNumber}
      name={getName(itemQuery.data, productQuery.data)}
    />
  );
  return (
    <Screen header={<Header title="Item" actions={saveButton} />}>
      <QueryView query={itemQuery}>
        {item => (
          <QueryView query={productQuery}>
            {product => (
              <ItemContent key={itemNumber} item={item} product={product} />
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
});
