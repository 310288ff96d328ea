import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../libs/theme/layout';
import type { Category } from '../types/category';
import { CategoryTile } from './CategoryTile';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  category: Category;
  /** A string, or nested Text for highlighting. */
  title: ReactNode;
  /** One caption line each. */
  details: string[];
  badges?: ReactNode;
  /** Right-aligned Text, such as a price and its caption. */
  trailing?: ReactNode;
  /** An IconButton in the bottom right corner, focusable apart from the row. */
  accessory?: ReactNode;
  onPress?(): void;
}

export function ProductRow({
  category,
  title,
  details,
  badges,
  trailing,
  accessory,
  onPress,
}: Props) {
  const content = (
    <Row gap="md" align="flex-start" style={styles.content}>
      <CategoryTile category={category} />
      <Column fill justify="center" style={styles.description}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {title}
        </Text>
        {details.map((detail, index) => (
          <Text key={index} variant="caption">
            {detail}
          </Text>
        ))}
        {badges ? (
          <Row wrap gap="xs" style={styles.badges}>
            {badges}
          </Row>
        ) : null}
      </Column>
      <Column
        align="flex-end"
        style={[styles.trailing, accessory ? styles.aboveAccessory : null]}
      >
        {trailing}
      </Column>
    </Row>
  );
  return (
    <View>
      {onPress ? (
        <Touchable onPress={() => onPress()}>{content}</Touchable>
      ) : (
        content
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.md },
  description: { minHeight: sizes.touchTarget, gap: 2 },
  badges: { marginTop: 2 },
  trailing: { maxWidth: '38%', gap: 2, paddingTop: 1 },
  aboveAccessory: { minWidth: spacing.xxl, paddingBottom: spacing.xxl },
  accessory: { position: 'absolute', right: -10, bottom: 2 },
});
