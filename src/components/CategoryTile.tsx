import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { categoryStyles } from '../libs/theme/categories';
import { radius } from '../libs/theme/layout';
import type { Category } from '../types/category';

const BACKGROUND_ALPHA_HEX = '26';

interface Props {
  category: Category;
  size?: number;
}

export function CategoryTile({ category, size = 44 }: Props) {
  const { scheme } = useTheme();
  const { icon, [scheme]: color } = categoryStyles[category];
  const backgroundColor = color + BACKGROUND_ALPHA_HEX;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, backgroundColor }]}
    >
      <Ionicons name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
