import { createStackNavigator } from '@react-navigation/stack';

import type { StackParamList } from './types';

export const Stack = createStackNavigator<StackParamList>();
