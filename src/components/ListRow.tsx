import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../libs/theme/colors';
import { sizes, spacing } from '../libs/theme/layout';
import { AdaptiveRow } from './AdaptiveRow';
import { Chevron } from './Chevron';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: ColorName;
  /** Short text before the chevron. */
  value?: string;
  /** Replaces the chevron, for a Toggle or a Spinner. */
  trailing?: ReactNode;
  /** False for a row that acts in place instead of opening a screen. */
  hasChevron?: boolean;
  onPress?(): void;
}

/** A plain row, as in Settings. */
export function ListRow({
  title,
  subtitle,
  icon,
  color,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
}: Props) {
  const content = (
    <Row gap="md" style={styles.row}>
      {icon && <Icon name={icon} size={22} color={color} />}
      <AdaptiveRow
        trailing={
          value ? (
            <Text isNumeric color="secondaryText">
              {value}
            </Text>
          ) : null
        }
      >
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </AdaptiveRow>
      {trailing || (hasChevron && <Chevron />)}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()}>{content}</Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, paddingVertical: spacing.sm + 2 },
});
