import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { SearchField } from '../../components/SearchField';
import { Column, Row } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecordSearch } from '../../hooks/useSearch';
import { sizes, spacing } from '../../libs/theme/layout';

interface Props {
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchHeader({ query, onChangeQuery }: Props) {
  const navigation = useAppNavigation();
  const recordSearch = useRecordSearch();
  return (
    <View>
      <Row gap="md" style={styles.bar}>
        <Column fill>
          <SearchField
            autoFocus
            value={query}
            onChange={onChangeQuery}
            onSubmitEditing={() => recordSearch(query)}
          />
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
});
