import { Button } from '../../components/Button';
import { DividedRows } from '../../components/DividedRows';
import { InfoRow } from '../../components/InfoRow';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { Column } from '../../components/Stack';
import {
  useClearRecentSearches,
  useRecentSearches,
} from '../../hooks/useSearch';

interface Props {
  onSelectQuery(query: string): void;
  onStartScan(): void;
}

/** Shown while the field is empty. */
export function SearchStart({ onSelectQuery, onStartScan }: Props) {
  const { data: queries = [], isPending } = useRecentSearches();
  const clearRecentSearches = useClearRecentSearches();
  if (isPending) {
    return null;
  }
  return (
    <ScrollContent keyboardDismissMode="on-drag">
      <Button
        isCompact
        variant="outlined"
        icon="barcode-outline"
        label="Scan a barcode"
        onPress={onStartScan}
      />
      {queries.length > 0 && (
        <Column>
          <SectionHeader
            title="Recent searches"
            action={{ label: 'Clear', onPress: clearRecentSearches }}
          />
          <DividedRows>
            {queries.map(query => (
              <ListRow
                key={query}
                icon="time-outline"
                title={query}
                onPress={() => onSelectQuery(query)}
              />
            ))}
          </DividedRows>
        </Column>
      )}
      <Column gap="xs">
        <SectionHeader title="Ways to search" />
        <Column gap="lg">
          <InfoRow
            icon="text-outline"
            title="Use your own words"
            message={'"Chicken thighs" finds ORGNC BS THG on a receipt.'}
          />
          <InfoRow
            icon="keypad-outline"
            title="Type an item number"
            message="It's on the shelf tag. The first digits are enough."
          />
          <InfoRow
            icon="barcode-outline"
            title="Scan or type a barcode"
            message="Finds a receipt or a saved product."
          />
        </Column>
      </Column>
    </ScrollContent>
  );
}
