import { Banner } from '../../components/Banner';
import { useAdjustments } from '../../hooks/useAdjustments';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatShortDate } from '../../libs/dateFormat';
import { formatMoney } from '../../libs/money';
import { formatCount, joinDetails } from '../../libs/text';
import type { Adjustments } from '../../types/adjustment';

function describeAdjustments({ count, details }: Adjustments) {
  if (details.isLocked) {
    return {
      title: formatCount(count, 'possible price adjustment'),
      message: 'See the details with Plus.',
    };
  }
  const { totalAmount, firstDeadline } = details.value;
  return {
    title: `Up to ${formatMoney(totalAmount)} in possible adjustments`,
    message: joinDetails(
      formatCount(count, 'purchase'),
      firstDeadline && `first deadline ${formatShortDate(firstDeadline)}`,
    ),
  };
}

export function AdjustmentsBanner() {
  const navigation = useAppNavigation();
  const { data: adjustments } = useAdjustments();
  if (!adjustments || adjustments.count === 0) {
    return null;
  }
  return (
    <Banner
      icon="trending-down"
      {...describeAdjustments(adjustments)}
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'Matches',
          params: { section: 'adjustments' },
        })
      }
    />
  );
}
