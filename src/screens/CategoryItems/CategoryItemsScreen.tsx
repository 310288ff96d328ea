import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CategoryItemsScreen() {
  return <Screen header={<Header title="CategoryItems" />}>{null}</Screen>;
}
