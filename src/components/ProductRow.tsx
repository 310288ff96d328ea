import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBreakpoints } from '../hooks/useBreakpoints';
import { sizes, spacing } from '../libs/theme/layout';
import { preventDateBreaks } from '../libs/theme/lineBreaks';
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
  /** A price and its caption: beside the title, or below it on a narrow screen. */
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
  const { isNarrow, isVeryNarrow } = useBreakpoints();
  const hasTrailingColumn = Boolean(accessory || (trailing && !isNarrow));
  const captions = details.map((detail, index) => (
    <Text key={index} variant="caption" style={styles.caption}>
      {preventDateBreaks(detail)}
    </Text>
  ));
  const content = (
    <Row gap="md" align="flex-start" style={styles.content}>
      {!isVeryNarrow && <CategoryTile category={category} />}
      <Column fill justify="center" style={styles.description}>
        <Text variant="bodyStrong" numberOfLines={4}>
          {title}
        </Text>
        {isNarrow && trailing ? (
          <Row wrap align="baseline" style={styles.inline}>
            {trailing}
          </Row>
        ) : null}
        {captions.slice(0, -1)}
        <Row wrap style={styles.inline}>
          {captions.at(-1)}
          {badges}
        </Row>
      </Column>
      {hasTrailingColumn && (
        <Column
          align="flex-end"
          style={[styles.trailing, accessory ? styles.aboveAccessory : null]}
        >
          {!isNarrow && trailing}
        </Column>
      )}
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
  caption: { maxWidth: '100%' },
  inline: { columnGap: 6, rowGap: spacing.xs },
  trailing: { maxWidth: '38%', gap: 2, paddingTop: 1 },
  aboveAccessory: { minWidth: spacing.xl, paddingBottom: spacing.xxl },
  accessory: { position: 'absolute', right: -10, bottom: 2 },
});
