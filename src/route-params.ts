import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PaymentRouteParams } from './payment-route-params';

/** Every tab's stack has all of these routes, so Back always returns to the screen of origin. */
export type TabStackParams = {
  Home: undefined;
  ContactSearch: undefined;
  EventList: undefined;
  TaskList: undefined;
  More: undefined;
  ContactDetail: { contactId: string };
  /** Edits `contactId`, or creates a contact whose form starts from `searchQuery`. */
  ContactForm: { contactId?: string; searchQuery?: string };
  /** Edits `taskId`, or creates a task linked to `contactId`. */
  TaskForm: { taskId?: string; contactId?: string };
  /** `walkUpId` is a registration that was just checked in, whose result the screen shows. */
  CheckIn: { eventId: string; walkUpId?: string };
  WalkUp: { eventId: string; name?: string };
  Sync: undefined;
};

export type TabParams = Record<
  'HomeTab' | 'ContactsTab' | 'EventsTab' | 'TasksTab' | 'MoreTab',
  NavigatorScreenParams<TabStackParams> | undefined
>;

/** Routes that cover the tab bar. */
export type RootStackParams = PaymentRouteParams & {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Raffle: { eventId: string };
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type TabStackScreenProps<Name extends keyof TabStackParams> = CompositeScreenProps<
  NativeStackScreenProps<TabStackParams, Name>,
  CompositeScreenProps<BottomTabScreenProps<TabParams>, NativeStackScreenProps<RootStackParams>>
>;
