import { useNow } from '../hooks/useNow';
import { formatAge } from '../libs/dateFormat';
import { joinDetails } from '../libs/text';
import type { Timestamp } from '../types/primitives';
import { Text } from './Text';

interface Props {
  /** Such as "170 offers". */
  countText: string;
  fetchedAt: Timestamp;
}

/** "170 offers · updated 2 hours ago", with an age that keeps counting. */
export function CatalogCaption({ countText, fetchedAt }: Props) {
  const age = formatAge(fetchedAt, useNow());
  return (
    <Text variant="caption">{joinDetails(countText, `updated ${age}`)}</Text>
  );
}
