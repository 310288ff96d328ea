import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function CounterTicketScreen() {
  return <Screen header={<Header title="CounterTicket" />}>{null}</Screen>;
}
