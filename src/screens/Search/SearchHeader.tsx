import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { Column, Row } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecordSearch } from '../../hooks/useSearch';
import { sizes, spacing } from '../../libs/theme/layout';

interface Props {
  query: string;
  isScanning: boolean;
  onChangeQuery(query: string): void;
  onToggleScan(): void;
}

export function SearchHeader({
  query,
  isScanning,
  onChangeQuery,
  onToggleScan,
}: Props) {
  const navigation = useAppNavigation();
  const recordSearch = useRecordSearch();
  return (
    <View>
      <Row gap="md" style={styles.bar}>
        <Column fill justify="center">
          <SearchField
            autoFocus
            value={query}
            onChange={onChangeQuery}
            onSubmitEditing={() => recordSearch(query)}
          />
          {query === '' && (
            <View style={styles.scanButton}>
              <IconButton
                icon={isScanning ? 'close' : 'barcode-outline'}
                label={isScanning ? 'Stop scanning' : 'Scan a barcode'}
                size={22}
                onPress={onToggleScan}
              />
            </View>
          )}
        </Column>
        <Button variant="link" label="Cancel" onPress={navigation.goBack} />
      </Row>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    minHeight: sizes.header - 1,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  scanButton: { position: 'absolute', right: 0 },
});
