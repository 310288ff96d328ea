import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AlertHistoryScreen() {
  return <Screen header={<Header title="AlertHistory" />}>{null}</Screen>;
}
