import { DividedRows } from '../../components/DividedRows';
import { SectionHeader } from '../../components/SectionHeader';
import { ShowMoreButton } from '../../components/ShowMoreButton';
import { Column } from '../../components/Stack';
import { WarehouseReceiptRow } from '../../components/WarehouseReceiptRow';
import { useRowLimit } from '../../hooks/useRowLimit';
import { usePeriod } from '../../hooks/useSettings';
import { useReturns } from '../../hooks/useSpending';
import { formatMoney } from '../../libs/money';
import type { SpendSummary } from '../../types/spending';

export function ReturnList({ summary }: { summary: SpendSummary }) {
  const [period] = usePeriod();
  const { rowLimit, showMoreRows } = useRowLimit();
  const { data: receipts = [] } = useReturns(period, rowLimit);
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
      {rowLimit < summary.returnCount && (
        <ShowMoreButton onPress={showMoreRows} />
      )}
    </Column>
  );
}
