import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ReceiptDetailScreen() {
  return <Screen header={<Header title="ReceiptDetail" />}>{null}</Screen>;
}
