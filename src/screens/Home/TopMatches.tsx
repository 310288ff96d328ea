import { Banner } from '../../components/Banner';
import { DividedRows } from '../../components/DividedRows';
import { MatchRow } from '../../components/MatchRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCatalogStatus } from '../../hooks/useCatalog';
import { useMatches } from '../../hooks/useMatches';
import { useNow } from '../../hooks/useNow';
import { describeNoMatches } from '../../libs/offers/noMatchesText';
import { formatCount } from '../../libs/text';

const TOP_MATCH_COUNT = 3;

function NoMatchesBanner() {
  const navigation = useAppNavigation();
  const { data: status } = useCatalogStatus();
  const now = useNow();
  if (!status) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon="pricetags-outline"
      {...describeNoMatches(status, now)}
      onPress={() => navigation.navigate('Tabs', { screen: 'Offers' })}
    />
  );
}

export function TopMatches() {
  const navigation = useAppNavigation();
  const { data } = useMatches();
  if (!data) {
    return null;
  }
  const { matches, lockedCount } = data;
  const matchCount = matches.length + lockedCount;
  const openMatches = () =>
    navigation.navigate('Tabs', {
      screen: 'Matches',
      params: { section: 'matches' },
    });

  return (
    <Column>
      <SectionHeader
        title="Top matches"
        action={
          matchCount > 1
            ? { label: `See all ${matchCount}`, onPress: openMatches }
            : undefined
        }
      />
      {matchCount === 0 && <NoMatchesBanner />}
      <DividedRows>
        {matches.slice(0, TOP_MATCH_COUNT).map(match => (
          <MatchRow key={match.offer.id} match={match} />
        ))}
      </DividedRows>
      {lockedCount > 0 && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          title={`${formatCount(
            lockedCount,
            'more match',
            'more matches',
          )} with Plus`}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </Column>
  );
}
