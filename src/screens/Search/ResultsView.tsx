import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { countResults, type SearchFilter } from '../../libs/search/sections';
import { formatInteger } from '../../libs/text';
import { spacing } from '../../libs/theme/layout';
import type { SearchResults } from '../../types/search';
import { PlusNotice } from './PlusNotice';
import { ResultList } from './ResultList';

const FILTERS: { value: SearchFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'bought', label: 'Bought' },
  { value: 'offers', label: 'Offers' },
  { value: 'saved', label: 'Saved' },
];

/** The filters that have results, labeled with their counts. */
function listFilterOptions(results: SearchResults) {
  return FILTERS.flatMap(({ value, label }) => {
    const count = countResults(results, value);
    return count > 0
      ? { value, label: `${label} ${formatInteger(count)}` }
      : [];
  });
}

function NoResults({ results }: { results: SearchResults }) {
  const message =
    results.number === null
      ? `Nothing matches "${results.query}". Try fewer words, a brand or the item number.`
      : `No item number or barcode matches "${results.query}". Check the digits, or search by name.`;
  return (
    <EmptyState icon="search-outline" title="No results" message={message}>
      <PlusNotice />
    </EmptyState>
  );
}

function Results({ results }: { results: SearchResults }) {
  const [selectedFilter, setSelectedFilter] = useState<SearchFilter>('all');
  const options = listFilterOptions(results);
  if (options.length === 0) {
    return <NoResults results={results} />;
  }
  const filter = options.some(({ value }) => value === selectedFilter)
    ? selectedFilter
    : 'all';
  return (
    <>
      <Column gap="xs" style={styles.filters}>
        <Chips<SearchFilter>
          options={options}
          value={filter}
          onChange={setSelectedFilter}
        />
        {results.fallbackQuery !== null && (
          <Text variant="caption" aria-live="polite">
            Showing results for "{results.fallbackQuery}"
          </Text>
        )}
      </Column>
      <ResultList
        results={results}
        filter={filter}
        onChangeFilter={setSelectedFilter}
      />
    </>
  );
}

/** Memoized, so that echoing a keystroke does not render the list. */
export const ResultsView = memo(Results);

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
