import { Icon, type IconName } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { StatusText } from '../../libs/sync/statusText';
import { toneColors, type Tone } from '../../libs/theme/tones';

export interface StatusIcon {
  icon: IconName;
  tone: Tone;
}

export function StatusHeading({
  icon,
  tone,
  title,
  message,
}: StatusIcon & StatusText) {
  const { background, foreground } = toneColors[tone];
  return (
    <Column gap="lg" align="center">
      <IconCircle size={96} color={background}>
        <Icon
          name={icon}
          size={44}
          color={tone === 'accent' ? 'accent' : foreground}
        />
      </IconCircle>
      <Column gap="sm">
        <Text role="heading" aria-live="polite" variant="title" align="center">
          {title}
        </Text>
        <Text isNumeric color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}
