import type { ReactElement } from 'react';

import { CheckInScreen } from '../3-Events/CheckInScreen';
import { EventListScreen } from '../3-Events/EventListScreen';
import { RaffleScreen } from '../3-Events/RaffleScreen';
import { WalkUpScreen } from '../3-Events/WalkUpScreen';
import { RootStack, TabStack } from './stacks';

export function renderEventTabScreens(): ReactElement {
  return (
    <>
      <TabStack.Screen name="EventList" component={EventListScreen} />
      <TabStack.Screen name="CheckIn" component={CheckInScreen} />
      <TabStack.Screen name="WalkUp" component={WalkUpScreen} />
    </>
  );
}

export function renderEventRootScreens(): ReactElement {
  return <RootStack.Screen name="Raffle" component={RaffleScreen} />;
}
