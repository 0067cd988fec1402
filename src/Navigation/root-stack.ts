import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParams } from '../route-params';

export const RootStack = createNativeStackNavigator<RootStackParams>();
