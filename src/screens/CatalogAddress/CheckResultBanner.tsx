import { Banner } from '../../components/Banner';
import { catalogFailureMessages } from '../../libs/offers/catalogText';
import { formatCount, formatInteger, joinDetails } from '../../libs/text';
import type { CatalogCheck, CatalogFormat } from '../../types/catalog';

const formatLabels: Record<CatalogFormat, string> = {
  jsonList: 'List of offers',
  savingsPage: 'Savings page',
};

export function CheckResultBanner({ check }: { check: CatalogCheck }) {
  switch (check.status) {
    case 'success':
      return (
        <Banner
          tone="saving"
          icon="checkmark-circle-outline"
          title={`Found ${formatCount(
            check.offerCount,
            'offer',
          )}. Address saved.`}
          message={joinDetails(
            formatLabels[check.format],
            `${formatInteger(check.validOfferCount)} running today`,
            check.droppedCount > 0 &&
              `${formatCount(check.droppedCount, 'unreadable row')} skipped`,
          )}
        />
      );
    case 'upToDate':
      return (
        <Banner
          tone="saving"
          icon="checkmark-circle-outline"
          title="This address is working"
          message="Its offers were loaded within the last 6 hours."
        />
      );
    case 'offline':
      return (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title="You're offline"
          message="Reconnect to check and save this address."
        />
      );
    case 'failure':
      return (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title="No offers found"
          message={`${
            catalogFailureMessages[check.failure]
          } Nothing was changed.`}
        />
      );
  }
}
