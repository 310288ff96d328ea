import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chevron } from '../../components/Chevron';
import { Divider } from '../../components/Divider';
import { Header } from '../../components/Header';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { spacing } from '../../libs/theme/layout';
import licenses from './licenses.generated.json';

export function LicensesScreen() {
  const [expandedName, setExpandedName] = useState<string | null>(null);
  return (
    <Screen header={<Header title="Licenses" />}>
      <List
        data={licenses}
        keyExtractor={({ name }) => name}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { name, license, text } }) => {
          const isExpanded = name === expandedName;
          return (
            <>
              <ListRow
                title={name}
                subtitle={license}
                trailing={<Chevron direction={isExpanded ? 'up' : 'down'} />}
                onPress={() => setExpandedName(isExpanded ? null : name)}
              />
              {isExpanded && (
                <Text variant="caption" style={styles.text}>
                  {text}
                </Text>
              )}
            </>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { paddingBottom: spacing.lg },
});
