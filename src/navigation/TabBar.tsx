import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../components/Divider';
import { Icon } from '../components/Icon';
import { Row } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../hooks/useTheme';
import { sizes, spacing } from '../libs/theme/layout';
import { fonts } from '../libs/theme/typography';
import type { TabParamList } from '../types/navigation';

const icons = {
  Home: 'home',
  Receipts: 'receipt',
  Offers: 'pricetags',
  Matches: 'checkmark-circle',
  Saved: 'heart',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        backgroundColor: colors.background,
        paddingBottom: insets.bottom,
      }}
    >
      <Divider />
      <Row role="tablist" aria-label="Main" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const icon = icons[route.name as keyof TabParamList];
          const color = isSelected ? 'ink' : 'secondaryText';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({
                  type: 'tabPress',
                  target: route.key,
                  canPreventDefault: true,
                });
                navigation.navigate(route.name, route.params);
              }}
              style={styles.tab}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                color={color}
              />
              <Text
                variant="label"
                color={color}
                maxFontSizeMultiplier={1.1}
                style={styles.label}
              >
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  tab: { flex: 1, height: 58, alignItems: 'center', gap: spacing.xs - 1 },
  label: { fontFamily: fonts.bold, fontSize: 10.5, textTransform: 'uppercase' },
});
