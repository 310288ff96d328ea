import { sumBy } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Divider } from '../../components/Divider';
import { Header } from '../../components/Header';
import { HeadlineAmount } from '../../components/HeadlineAmount';
import { List } from '../../components/List';
import { ProductRow } from '../../components/ProductRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePeriod } from '../../hooks/useSettings';
import { useCategoryItems } from '../../hooks/useSpending';
import { categoryLabels } from '../../libs/categories/labels';
import { formatMoney } from '../../libs/money';
import { periodPhrases } from '../../libs/spending/periods';
import { formatCount, joinDetails } from '../../libs/text';
import { spacing } from '../../libs/theme/layout';
import type { ScreenProps } from '../../types/navigation';

export function CategoryItemsScreen({
  navigation,
  route,
}: ScreenProps<'CategoryItems'>) {
  const { category } = route.params;
  const [period] = usePeriod();
  const query = useCategoryItems(period, category);
  return (
    <Screen header={<Header title={categoryLabels[category]} />}>
      <QueryView query={query}>
        {items => (
          <List
            data={items}
            keyExtractor={item => item.itemNumber}
            ItemSeparatorComponent={Divider}
            ListHeaderComponentStyle={styles.header}
            ListHeaderComponent={
              <HeadlineAmount
                label={`Spent ${periodPhrases[period]}`}
                amount={sumBy(items, item => item.total)}
                detail={joinDetails(
                  formatCount(items.length, 'item'),
                  'after savings and returns',
                )}
              />
            }
            renderItem={({
              item: { itemNumber, name, total, receiptCount },
            }) => (
              <ProductRow
                category={category}
                title={name}
                details={[
                  joinDetails(
                    `#${itemNumber}`,
                    formatCount(receiptCount, 'receipt'),
                  ),
                ]}
                trailing={
                  <Text isNumeric variant="bodyStrong">
                    {formatMoney(total)}
                  </Text>
                }
                onPress={() =>
                  navigation.navigate('ItemDetail', { itemNumber })
                }
              />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
