import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ReceiptTextScreen() {
  return <Screen header={<Header title="ReceiptText" />}>{null}</Screen>;
}
