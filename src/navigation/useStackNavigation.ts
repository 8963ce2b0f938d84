import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { StackParamList } from './types';

/** Also works inside a tab, whose stack actions bubble up to the root stack. */
export function useStackNavigation() {
  return useNavigation<StackNavigationProp<StackParamList>>();
}
