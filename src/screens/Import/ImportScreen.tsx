import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function ImportScreen() {
  return <Screen header={<Header title="Import" />}>{null}</Screen>;
}
