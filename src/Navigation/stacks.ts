import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParams, TabStackParams } from '../route-params';

export const RootStack = createNativeStackNavigator<RootStackParams>();

export const TabStack = createNativeStackNavigator<TabStackParams>();
