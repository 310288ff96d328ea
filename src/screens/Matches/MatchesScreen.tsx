import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import type { TabScreenProps } from '../../types/navigation';
import { AdjustmentsSection } from '../Adjustments/AdjustmentsSection';
import { RepeatBuysSection } from '../RepeatBuys/RepeatBuysSection';
import { MatchListSection } from './MatchListSection';

const sections = [
  { value: 'matches', label: 'Matches' },
  { value: 'adjustments', label: 'Price adjustments' },
  { value: 'repeatBuys', label: 'Repeat buys' },
] as const;

export function MatchesScreen({
  navigation,
  route,
}: TabScreenProps<'Matches'>) {
  const section = route.params?.section ?? 'matches';
  return (
    <Screen header={<TabHeader title="Matches" />}>
      <UnderlineTabs
        options={sections}
        value={section}
        onChange={value => navigation.setParams({ section: value })}
      />
      {section === 'matches' && <MatchListSection />}
      {section === 'adjustments' && <AdjustmentsSection />}
      {section === 'repeatBuys' && <RepeatBuysSection />}
    </Screen>
  );
}
