import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CatalogBanner } from '../../components/CatalogBanner';
import { CatalogCaption } from '../../components/CatalogCaption';
import { CatalogView } from '../../components/CatalogView';
import { Divider } from '../../components/Divider';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { ImportButton } from '../../components/ImportButton';
import { List } from '../../components/List';
import { LockedList } from '../../components/LockedList';
import { MatchRow } from '../../components/MatchRow';
import { QueryView } from '../../components/QueryView';
import { Column } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMatches } from '../../hooks/useMatches';
import { useNow } from '../../hooks/useNow';
import { AVAILABILITY_DISCLAIMER } from '../../libs/disclaimers';
import { describeNoMatches } from '../../libs/offers/noMatchesText';
import { formatCount } from '../../libs/text';
import { spacing } from '../../libs/theme/layout';
import type { LoadedCatalogStatus } from '../../types/catalog';
import type { MatchList } from '../../types/match';

interface StatusProps {
  status: LoadedCatalogStatus;
}

function NoPurchases() {
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      title="Nothing to match yet"
      message="Import a receipt to see which of the things you buy are on offer."
    >
      <ImportButton />
    </EmptyState>
  );
}

function NoMatches({ status }: StatusProps) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      {...describeNoMatches(status, useNow())}
    >
      <CatalogBanner status={status} />
      <Button
        variant="outlined"
        label="Browse offers"
        onPress={() => navigation.navigate('Tabs', { screen: 'Offers' })}
      />
    </EmptyState>
  );
}

function MatchRows({ matches, lockedCount, status }: MatchList & StatusProps) {
  const matchCount = matches.length + lockedCount;
  return (
    <List
      data={matches}
      keyExtractor={match => match.offer.id}
      renderItem={({ item }) => <MatchRow canSave match={item} />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <Column gap="md" style={styles.section}>
          <CatalogBanner status={status} />
          <CatalogCaption
            countText={formatCount(matchCount, 'match', 'matches')}
            fetchedAt={status.fetchedAt}
          />
        </Column>
      }
      ListFooterComponent={
        <>
          {lockedCount > 0 && (
            <LockedList
              title={formatCount(lockedCount, 'more match', 'more matches')}
              message="See every offer on the things you buy with Plus."
            />
          )}
          <Column style={styles.section}>
            <Footnote>{AVAILABILITY_DISCLAIMER}</Footnote>
          </Column>
        </>
      }
    />
  );
}

export function MatchListSection() {
  return (
    <QueryView query={useMatches()}>
      {list =>
        list.hasPurchases ? (
          <CatalogView>
            {status =>
              list.matches.length === 0 ? (
                <NoMatches status={status} />
              ) : (
                <MatchRows {...list} status={status} />
              )
            }
          </CatalogView>
        ) : (
          <NoPurchases />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.lg },
});
