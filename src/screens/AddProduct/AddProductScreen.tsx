import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AddProductScreen() {
  return <Screen header={<Header title="AddProduct" />}>{null}</Screen>;
}
