import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { Category } from '../../types/category';
import type { ColorScheme } from './colors';

type CategoryStyle = Record<ColorScheme, string> & { icon: IoniconsIconName };

export const categoryStyles: Record<Category, CategoryStyle> = {
  produce: { icon: 'leaf', light: '#2B8C4E', dark: '#5CC983' },
  meat: { icon: 'fish', light: '#C2412F', dark: '#F58573' },
  dairy: { icon: 'egg', light: '#B08309', dark: '#E6BC4A' },
  bakery: { icon: 'pie-chart', light: '#C96A2B', dark: '#F0A16B' },
  deli: { icon: 'restaurant', light: '#9B4A8C', dark: '#DB8FCD' },
  frozen: { icon: 'snow', light: '#1A8CA8', dark: '#62CBE3' },
  pantry: { icon: 'cafe', light: '#A3651F', dark: '#D9A263' },
  drinks: { icon: 'wine', light: '#A02F52', dark: '#E884A2' },
  household: { icon: 'sparkles', light: '#2A7ABF', dark: '#6DB2EE' },
  health: { icon: 'medkit', light: '#C2446B', dark: '#F28BAB' },
  clothing: { icon: 'shirt', light: '#4A63C8', dark: '#93A5F2' },
  home: { icon: 'bed', light: '#1E8A7C', dark: '#5CCDBE' },
  electronics: { icon: 'headset', light: '#6A57CC', dark: '#AA9CF5' },
  gas: { icon: 'car', light: '#56697D', dark: '#9DB1C6' },
  other: { icon: 'basket', light: '#737379', dark: '#A8A8AE' },
};
