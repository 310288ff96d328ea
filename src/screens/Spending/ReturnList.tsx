import { useState } from 'react';
import { Button } from '../../components/Button';
import { DividedRows } from '../../components/DividedRows';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { WarehouseReceiptRow } from '../../components/WarehouseReceiptRow';
import { usePeriod } from '../../hooks/useSettings';
import { useReturns } from '../../hooks/useSpending';
import { formatMoney } from '../../libs/money';
import type { SpendSummary } from '../../types/spending';

const INITIAL_ROW_COUNT = 5;
const ADDITIONAL_ROW_COUNT = 20;

export function ReturnList({ summary }: { summary: SpendSummary }) {
  const [period] = usePeriod();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { data: receipts = [] } = useReturns(period, rowCount);
  return (
    <Column>
      <SectionHeader
        title="Returns"
        caption={`${formatMoney(summary.returnedTotal)} subtracted`}
      />
      <DividedRows>
        {receipts.map(receipt => (
          <WarehouseReceiptRow key={receipt.id} receipt={receipt} />
        ))}
      </DividedRows>
      {rowCount < summary.returnCount && (
        <Button
          isCompact
          variant="outlined"
          label="Show more"
          onPress={() => setRowCount(rowCount + ADDITIONAL_ROW_COUNT)}
        />
      )}
    </Column>
  );
}
