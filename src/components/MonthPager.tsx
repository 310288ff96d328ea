import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatShortMonth } from '../libs/dateFormat';
import type { LocalMonth } from '../types/primitives';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props<Entry> {
  /** Oldest first. */
  entries: Entry[];
  pageSize: number;
  children(page: Entry[]): ReactNode;
}

function formatMonthSpan(months: LocalMonth[]): string {
  return months
    .filter((_, index) => index === 0 || index === months.length - 1)
    .map(month => `${formatShortMonth(month)} ${month.slice(0, 4)}`)
    .join(' – ');
}

/** Shows the latest `pageSize` months, with arrows to earlier ones if there are any. */
export function MonthPager<Entry extends { month: LocalMonth }>({
  entries,
  pageSize,
  children,
}: Props<Entry>) {
  const [pageIndex, setPageIndex] = useState(0);
  const startIndex = Math.max(0, entries.length - (pageIndex + 1) * pageSize);
  const page = entries.slice(startIndex, startIndex + pageSize);

  return (
    <Column>
      {children(page)}
      {entries.length > pageSize && (
        <Row justify="space-between" style={styles.controls}>
          <IconButton
            icon="chevron-back"
            label="Earlier months"
            size={18}
            isDisabled={startIndex === 0}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <Column fill>
            <Text variant="caption" align="center">
              {formatMonthSpan(page.map(({ month }) => month))}
            </Text>
          </Column>
          <IconButton
            icon="chevron-forward"
            label="Later months"
            size={18}
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { marginHorizontal: -12, marginBottom: -8 },
});
