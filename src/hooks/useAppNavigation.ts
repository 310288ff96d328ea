import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackParamList } from '../types/navigation';

/** To reach a tab from a stack screen, call `popTo('Tabs', { screen })`. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParamList>>();
}
