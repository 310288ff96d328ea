import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function UsageScreen() {
  return <Screen header={<Header title="Usage" />}>{null}</Screen>;
}
