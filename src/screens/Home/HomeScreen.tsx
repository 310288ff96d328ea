import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { TabHeader } from '../../components/Header';
import { NoReceiptsState } from '../../components/NoReceiptsState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SpendOverview } from '../../components/SpendOverview';
import { SyncBanner } from '../../components/SyncBanner';
import { useIsDemo } from '../../hooks/appStore';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBreakpoints } from '../../hooks/useBreakpoints';
import { usePeriod } from '../../hooks/useSettings';
import { useCoverage, useSpendSummary } from '../../hooks/useSpending';
import { spacing } from '../../libs/theme/layout';
import { AdjustmentsBanner } from './AdjustmentsBanner';
import { CoverageCard } from './CoverageCard';
import { PlusStatusCard } from './PlusStatusCard';
import { TopMatches } from './TopMatches';

function EmptyHome() {
  return (
    <>
      <View style={styles.syncBanner}>
        <SyncBanner />
      </View>
      <NoReceiptsState
        icon="receipt-outline"
        message="Add one to see what you spend and which of your items are on offer."
      />
    </>
  );
}

export function HomeScreen() {
  const navigation = useAppNavigation();
  const { isNarrow } = useBreakpoints();
  const [period] = usePeriod();
  const isDemo = useIsDemo();
  const coverageQuery = useCoverage();
  const summaryQuery = useSpendSummary(period);

  return (
    <Screen header={<TabHeader title="Haulbook" />}>
      <QueryView query={coverageQuery}>
        {coverage =>
          coverage.months.length === 0 ? (
            <EmptyHome />
          ) : (
            <QueryView query={summaryQuery}>
              {summary => (
                <ScrollContent contentContainerStyle={styles.content}>
                  <SpendOverview
                    summary={summary}
                    action={
                      <Button
                        isCompact
                        icon={isNarrow ? undefined : 'add'}
                        label="Import"
                        onPress={() => navigation.navigate('Import')}
                      />
                    }
                  />
                  <SyncBanner />
                  <AdjustmentsBanner />
                  <TopMatches />
                  <CoverageCard coverage={coverage} />
                  {!isDemo && <PlusStatusCard />}
                </ScrollContent>
              )}
            </QueryView>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  syncBanner: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
