import { CatalogBanner } from '../../components/CatalogBanner';
import { CatalogView } from '../../components/CatalogView';
import { EmptyState } from '../../components/EmptyState';
import { ImportButton } from '../../components/ImportButton';
import { LockedFeature } from '../../components/LockedFeature';
import { QueryView } from '../../components/QueryView';
import { useAdjustments } from '../../hooks/useAdjustments';
import { useNow } from '../../hooks/useNow';
import { ADJUSTMENT_WINDOW_DAYS } from '../../libs/adjustments/window';
import { formatAge } from '../../libs/dateFormat';
import { ADJUSTMENT_DISCLAIMER } from '../../libs/disclaimers';
import { formatCount } from '../../libs/text';
import type { Adjustments } from '../../types/adjustment';
import type { LoadedCatalogStatus } from '../../types/catalog';
import { AdjustmentList } from './AdjustmentList';

const PLUS_FEATURES = [
  'What you paid and what it costs now',
  'How many days are left to ask',
  "A ticket with your receipt's barcode",
];

interface StatusProps {
  status: LoadedCatalogStatus;
}

function NoAdjustments({ status }: StatusProps) {
  const age = formatAge(status.fetchedAt, useNow());
  const offers = formatCount(status.validOfferCount, 'current offer');
  return (
    <EmptyState
      icon="trending-down-outline"
      title="No possible adjustments"
      message={`Purchases from the last ${ADJUSTMENT_WINDOW_DAYS} days show up here when their price drops. Checked against ${offers}, updated ${age}.`}
    >
      <CatalogBanner status={status} />
      <ImportButton variant="outlined" />
    </EmptyState>
  );
}

function AdjustmentsBody({
  count,
  details,
  status,
}: Adjustments & StatusProps) {
  if (details.isLocked) {
    return count === 0 ? (
      <NoAdjustments status={status} />
    ) : (
      <LockedFeature
        icon="trending-down-outline"
        title={formatCount(count, 'possible adjustment')}
        message={ADJUSTMENT_DISCLAIMER}
        features={PLUS_FEATURES}
      />
    );
  }
  const { candidates, markedCandidates } = details.value;
  return candidates.length + markedCandidates.length === 0 ? (
    <NoAdjustments status={status} />
  ) : (
    <AdjustmentList details={details.value} status={status} />
  );
}

export function AdjustmentsSection() {
  return (
    <QueryView query={useAdjustments()}>
      {adjustments => (
        <CatalogView>
          {status => <AdjustmentsBody {...adjustments} status={status} />}
        </CatalogView>
      )}
    </QueryView>
  );
}
