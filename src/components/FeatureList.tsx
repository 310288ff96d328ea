import { StyleSheet } from 'react-native';
import { spacing } from '../libs/theme/layout';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export function FeatureList({ features }: { features: readonly string[] }) {
  return (
    <Column gap="md" style={styles.list}>
      {features.map(feature => (
        <Row key={feature} gap="md" align="flex-start">
          <Icon name="checkmark-circle" size={20} color="accent" />
          <Column fill>
            <Text>{feature}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.sm },
});
