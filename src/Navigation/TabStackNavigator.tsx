import { memo, type ReactElement } from 'react';

import { HomeScreen } from '../1-Home/HomeScreen';
import { ContactDetailScreen } from '../2-Contacts/ContactDetailScreen';
import { ContactFormScreen } from '../2-Contacts/ContactFormScreen';
import { ContactSearchScreen } from '../2-Contacts/ContactSearchScreen';
import { TaskFormScreen } from '../4-Tasks/TaskFormScreen';
import { TaskListScreen } from '../4-Tasks/TaskListScreen';
import { MoreScreen } from '../6-More/MoreScreen';
import { SyncScreen } from '../6-More/SyncScreen';
import type { TabStackParams } from '../route-params';
import { renderEventTabScreens } from './event-screens';
import { TabStack } from './stacks';

interface TabStackNavigatorProps {
  initialRouteName: keyof TabStackParams;
}

/** One tab's stack. The tabs differ only in their first screen. */
export const TabStackNavigator = memo(function TabStackNavigator({
  initialRouteName,
}: TabStackNavigatorProps): ReactElement {
  return (
    <TabStack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      <TabStack.Screen name="Home" component={HomeScreen} />
      <TabStack.Screen name="ContactSearch" component={ContactSearchScreen} />
      <TabStack.Screen name="ContactDetail" component={ContactDetailScreen} />
      <TabStack.Screen name="ContactForm" component={ContactFormScreen} />
      {renderEventTabScreens()}
      <TabStack.Screen name="TaskList" component={TaskListScreen} />
      <TabStack.Screen name="TaskForm" component={TaskFormScreen} />
      <TabStack.Screen name="More" component={MoreScreen} />
      <TabStack.Screen name="Sync" component={SyncScreen} />
    </TabStack.Navigator>
  );
});
