import { StyleSheet } from 'react-native';
import { spacing } from '../libs/theme/layout';
import { preventDateBreaks } from '../libs/theme/lineBreaks';
import { toneColors, type Tone } from '../libs/theme/tones';
import { AdaptiveRow } from './AdaptiveRow';
import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import { Chevron } from './Chevron';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** A link at the trailing edge. Use either this or `onPress`. */
  action?: ButtonAction;
  onPress?(): void;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  onPress,
}: Props) {
  const { background, foreground } = toneColors[tone];
  return (
    <Card color={tone === 'neutral' ? 'card' : background} onPress={onPress}>
      <Row gap="md">
        <Icon name={icon} size={22} color={foreground} />
        <AdaptiveRow
          trailing={
            action && (
              <Button variant="link" {...action} style={styles.action} />
            )
          }
        >
          <Text variant={message ? 'bodyStrong' : 'body'}>{title}</Text>
          {message ? (
            <Text variant="caption">{preventDateBreaks(message)}</Text>
          ) : null}
        </AdaptiveRow>
        {onPress && <Chevron />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { marginVertical: -spacing.sm },
});
