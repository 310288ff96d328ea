import type { Plan } from '../types/device/billing';
import type { Entitlement } from '../types/entitlement';
import type { LocalDate } from '../types/primitives';
import { formatDate } from './dateFormat';
import { countDaysBetween, toLocalDate } from './dates';
import { PREVIEW_DAY_COUNT } from './entitlement';
import { formatCount } from './text';

/** "year" or "3 months" */
export function formatPlanPeriod({ periodCount, periodUnit }: Plan): string {
  return periodCount === 1 ? periodUnit : formatCount(periodCount, periodUnit);
}

function formatPreviewTitle(endDate: LocalDate, today: LocalDate): string {
  const dayCount = Math.min(
    PREVIEW_DAY_COUNT,
    countDaysBetween(today, endDate),
  );
  return dayCount > 0
    ? `Plus preview: ${formatCount(dayCount, 'day')} left`
    : 'Plus preview: ends today';
}

export function describeEntitlement(
  { status, source, plusEndsAt }: Entitlement,
  today: LocalDate,
): { title: string; message: string } {
  const endDate = plusEndsAt === null ? null : toLocalDate(plusEndsAt);
  switch (status) {
    case 'none':
      return {
        title: 'Free plan',
        message: `Your first receipt starts a ${PREVIEW_DAY_COUNT}-day Plus preview, with no card and no charge.`,
      };
    case 'preview':
      return {
        title: formatPreviewTitle(endDate ?? today, today),
        message: 'Nothing will be charged when it ends.',
      };
    case 'active':
      return {
        title: 'Plus is active',
        message: endDate
          ? `Ends ${formatDate(endDate, today)} and won't renew.`
          : 'Billed through your app store.',
      };
    case 'expired':
      return {
        title:
          source === 'preview'
            ? 'Your Plus preview has ended'
            : 'Your Plus subscription has ended',
        message: 'Your archive stays free, and your saved products are kept.',
      };
  }
}
