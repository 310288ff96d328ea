import type { CatalogStatus } from '../../types/catalog';
import type { Timestamp } from '../../types/primitives';
import { formatAge } from '../dateFormat';
import { formatCount } from '../text';

/** Says what was checked, so that an old catalog never reads as "nothing for you". */
export function describeNoMatches(
  { fetchedAt, validOfferCount }: CatalogStatus,
  now: Timestamp,
) {
  if (fetchedAt === null) {
    return {
      title: "Offers haven't loaded yet",
      message: 'Your purchases are matched as soon as they do.',
    };
  }
  const age = formatAge(fetchedAt, now);
  if (validOfferCount === 0) {
    return {
      title: 'No current offers to check',
      message: `The catalog was updated ${age}, and none of its offers is running today.`,
    };
  }
  const offers = formatCount(validOfferCount, 'current offer');
  return {
    title: 'No matches right now',
    message: `Your purchases were checked against ${offers}, updated ${age}.`,
  };
}
