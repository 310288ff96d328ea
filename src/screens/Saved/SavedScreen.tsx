import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';

export function SavedScreen() {
  return <Screen header={<TabHeader title="Saved" />}>{null}</Screen>;
}
