import type { ReactElement } from 'react';

import { EventListScreen } from '../3-Events/EventListScreen';
import { TabStack } from './stacks';

export function renderEventTabScreens(): ReactElement {
  return <TabStack.Screen name="EventList" component={EventListScreen} />;
}

export function renderEventRootScreens(): ReactElement {
  return <></>;
}
