import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { NoReceiptsState } from '../../components/NoReceiptsState';
import { QueryView } from '../../components/QueryView';
import { ScrollContent } from '../../components/ScrollContent';
import { SpendOverview } from '../../components/SpendOverview';
import { usePeriod } from '../../hooks/useSettings';
import { useSpendingReport } from '../../hooks/useSpending';
import { formatMoney } from '../../libs/money';
import { spacing } from '../../libs/theme/layout';
import type { SpendingReport } from '../../types/spending';
import { CategoryBreakdown } from './CategoryBreakdown';
import { MonthBreakdown } from './MonthBreakdown';
import { ReturnList } from './ReturnList';

function ReportSections({ report }: { report: SpendingReport }) {
  if (report.receiptCount === 0) {
    return (
      <Banner
        tone="neutral"
        icon="calendar-outline"
        title="Nothing to add up in this period"
        message="Choose a longer one, or import newer receipts. Hidden receipts don't count."
      />
    );
  }
  return (
    <>
      <MonthBreakdown months={report.months} />
      <CategoryBreakdown report={report} />
      {report.instantSavings > 0 && (
        <Banner
          tone="saving"
          icon="pricetag"
          title={`${formatMoney(report.instantSavings)} in instant savings`}
          message="Already taken off the amounts above."
        />
      )}
      {report.returnCount > 0 && <ReturnList summary={report} />}
    </>
  );
}

export function SpendingSection() {
  const [period] = usePeriod();
  const query = useSpendingReport(period);
  return (
    <QueryView query={query}>
      {report =>
        report === null ? (
          <NoReceiptsState
            icon="bar-chart-outline"
            message="Your spending by month and by category appears with your first receipt."
          />
        ) : (
          <ScrollContent contentContainerStyle={styles.content}>
            <SpendOverview summary={report} />
            <ReportSections report={report} />
          </ScrollContent>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
});
