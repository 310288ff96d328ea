import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function LicensesScreen() {
  return <Screen header={<Header title="Licenses" />}>{null}</Screen>;
}
