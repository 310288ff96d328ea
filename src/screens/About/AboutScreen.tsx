import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function AboutScreen() {
  return <Screen header={<Header title="About" />}>{null}</Screen>;
}
