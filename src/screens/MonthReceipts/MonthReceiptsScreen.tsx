import { StyleSheet } from 'react-native';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { HeadlineAmount } from '../../components/HeadlineAmount';
import { ImportButton } from '../../components/ImportButton';
import { List } from '../../components/List';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { WarehouseReceiptRow } from '../../components/WarehouseReceiptRow';
import { usePeriod } from '../../hooks/useSettings';
import { useMonthReceipts } from '../../hooks/useSpending';
import { formatMonth } from '../../libs/dateFormat';
import {
  formatMonthPhrase,
  formatSummaryDetail,
} from '../../libs/spending/summaryText';
import { spacing } from '../../libs/theme/layout';
import type { ScreenProps } from '../../types/navigation';

export function MonthReceiptsScreen({ route }: ScreenProps<'MonthReceipts'>) {
  const { month } = route.params;
  const [period] = usePeriod();
  const query = useMonthReceipts(period, month);
  return (
    <Screen header={<Header title={formatMonth(month)} />}>
      <QueryView query={query}>
        {({ startDate, summary, receipts }) => {
          const dates = formatMonthPhrase(startDate);
          return receipts.length === 0 ? (
            <EmptyState
              icon="calendar-outline"
              title="No receipts here"
              message={`Your archive has nothing ${dates}. If you shopped then, import those receipts to fill the gap.`}
            >
              <ImportButton />
            </EmptyState>
          ) : (
            <List
              data={receipts}
              keyExtractor={receipt => receipt.id}
              renderItem={({ item }) => <WarehouseReceiptRow receipt={item} />}
              ItemSeparatorComponent={Divider}
              ListHeaderComponentStyle={styles.header}
              ListHeaderComponent={
                <HeadlineAmount
                  label={`Spent ${dates}`}
                  amount={summary.total}
                  detail={formatSummaryDetail(summary)}
                />
              }
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
