import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AddBarcodeScreen() {
  return <Screen header={<Header title="AddBarcode" />}>{null}</Screen>;
}
