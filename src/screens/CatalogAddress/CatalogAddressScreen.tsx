import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CatalogAddressScreen() {
  return <Screen header={<Header title="CatalogAddress" />}>{null}</Screen>;
}
