import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function BarcodeScreen() {
  return <Screen header={<Header title="Barcode" />}>{null}</Screen>;
}
