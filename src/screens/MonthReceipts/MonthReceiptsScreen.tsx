import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function MonthReceiptsScreen() {
  return <Screen header={<Header title="MonthReceipts" />}>{null}</Screen>;
}
