import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function EditProductScreen() {
  return <Screen header={<Header title="EditProduct" />}>{null}</Screen>;
}
