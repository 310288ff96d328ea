import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { sizes, spacing } from '../libs/theme/layout';
import { Divider } from './Divider';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { Row } from './Stack';
import { Text } from './Text';

interface HeaderBarProps {
  title: string;
  leading: ReactNode;
  actions?: ReactNode;
}

function HeaderBar({ title, leading, actions }: HeaderBarProps) {
  return (
    <View>
      <Row style={styles.bar}>
        <Row style={styles.side}>{leading}</Row>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title}
        </Text>
        <Row justify="flex-end" style={styles.side}>
          {actions}
        </Row>
      </Row>
      <Divider />
    </View>
  );
}

interface HeaderProps extends Omit<HeaderBarProps, 'leading'> {
  /** Shows a close button in place of the back chevron. */
  isModal?: boolean;
}

/** The header of a stack screen. */
export function Header({ isModal = false, ...barProps }: HeaderProps) {
  const navigation = useAppNavigation();
  return (
    <HeaderBar
      {...barProps}
      leading={
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          label={isModal ? 'Close' : 'Back'}
          onPress={navigation.goBack}
        />
      }
    />
  );
}

/** The header of a tab screen. */
export function TabHeader({ title }: { title: string }) {
  const navigation = useAppNavigation();
  return (
    <HeaderBar
      title={title}
      leading={
        <View style={styles.logo}>
          <Logo size={26} />
        </View>
      }
      actions={
        <>
          <IconButton
            icon="search-outline"
            label="Search"
            onPress={() => navigation.navigate('Search')}
          />
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.header - 1, paddingHorizontal: spacing.xs + 2 },
  side: { flex: 1, minWidth: sizes.touchTarget },
  title: { flexShrink: 1 },
  logo: { paddingLeft: spacing.sm },
});
