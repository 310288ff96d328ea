import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDemo } from '../hooks/appStore';
import { useTheme } from '../hooks/useTheme';
import { sizes, spacing } from '../libs/theme/layout';
import { DemoBanner } from './DemoBanner';
import { Column } from './Stack';
import { Toast } from './Toast';

interface Props {
  header?: ReactNode;
  /** Has no margins; use ScrollContent or List. */
  children: ReactNode;
  /** Buttons pinned below the content and above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ header, children, footer }: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isDemo = useIsDemo();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const screenStyle = {
    backgroundColor: colors.background,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };
  const statusBarStyle = {
    height: insets.top,
    backgroundColor: isDemo ? colors.accentWash : colors.background,
  };
  return (
    <Column fill style={screenStyle}>
      <View style={statusBarStyle} />
      {isDemo && <DemoBanner />}
      {header}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <Column fill>
          {children}
          <Toast />
        </Column>
        {footer ? (
          <Column
            gap="sm"
            style={[styles.footer, { borderColor: colors.hairline }]}
          >
            {footer}
          </Column>
        ) : null}
      </KeyboardAvoidingView>
    </Column>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  footer: { padding: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
