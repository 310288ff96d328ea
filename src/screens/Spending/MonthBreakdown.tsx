import { useState } from 'react';
import { DividedRows } from '../../components/DividedRows';
import { ListRow } from '../../components/ListRow';
import { MonthPager } from '../../components/MonthPager';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { formatMonth } from '../../libs/dateFormat';
import { formatMoney } from '../../libs/money';
import { formatCount } from '../../libs/text';
import type { LocalMonth } from '../../types/primitives';
import type { MonthTotal } from '../../types/spending';
import { MonthChart } from './MonthChart';

/** A rolling year touches thirteen calendar months. */
const MONTHS_PER_PAGE = 13;

interface MonthListProps {
  months: MonthTotal[];
  onSelect(month: LocalMonth): void;
}

function MonthList({ months, onSelect }: MonthListProps) {
  return (
    <DividedRows>
      {[...months].reverse().map(({ month, total, receiptCount }) => (
        <ListRow
          key={month}
          title={formatMonth(month)}
          subtitle={formatCount(receiptCount, 'receipt')}
          value={formatMoney(total)}
          onPress={() => onSelect(month)}
        />
      ))}
    </DividedRows>
  );
}

export function MonthBreakdown({ months }: { months: MonthTotal[] }) {
  const navigation = useAppNavigation();
  const [isList, setIsList] = useState(false);
  const MonthView = isList ? MonthList : MonthChart;
  return (
    <Column>
      <SectionHeader
        title="By month"
        action={{
          label: isList ? 'Show chart' : 'Show list',
          onPress: () => setIsList(!isList),
        }}
      />
      <MonthPager entries={months} pageSize={MONTHS_PER_PAGE}>
        {page => (
          <MonthView
            months={page}
            onSelect={month => navigation.navigate('MonthReceipts', { month })}
          />
        )}
      </MonthPager>
    </Column>
  );
}
