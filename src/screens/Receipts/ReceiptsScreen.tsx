import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import type { TabScreenProps } from '../../types/navigation';
import { SpendingSection } from '../Spending/SpendingSection';
import { ReceiptListSection } from './ReceiptListSection';

const sections = [
  { value: 'receipts', label: 'Receipts' },
  { value: 'spending', label: 'Spending' },
] as const;

export function ReceiptsScreen({
  navigation,
  route,
}: TabScreenProps<'Receipts'>) {
  const section = route.params?.section ?? 'receipts';
  return (
    <Screen header={<TabHeader title="Receipts" />}>
      <UnderlineTabs
        options={sections}
        value={section}
        onChange={value => navigation.setParams({ section: value })}
      />
      {section === 'receipts' ? <ReceiptListSection /> : <SpendingSection />}
    </Screen>
  );
}
