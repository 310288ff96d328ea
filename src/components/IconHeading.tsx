import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../libs/theme/layout';
import { CenteredHeading, type HeadingText } from './CenteredHeading';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';

export interface IconHeadingProps extends HeadingText {
  icon: IconName;
  isError?: boolean;
}

export function IconHeading({ icon, isError, ...text }: IconHeadingProps) {
  return (
    <Column gap="lg" align="center" style={styles.heading}>
      <IconCircle size={96} color={isError ? 'errorWash' : 'accentWash'}>
        <Icon name={icon} size={44} color={isError ? 'error' : 'accent'} />
      </IconCircle>
      <CenteredHeading {...text} />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: {
    width: '100%',
    maxWidth: sizes.maxMessageWidth,
    alignSelf: 'center',
    paddingVertical: spacing.sm,
  },
});
