import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function OffersScreen() {
  return <Screen header={<TabHeader title="Offers" />}>{null}</Screen>;
}
