import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PaymentRecovery } from '../5-Payments/PaymentRecovery';
import { Icon, type IconName } from '../Components/Icon';
import { formatCount } from '../Formatting/text';
import type { TabParams, TabStackParams } from '../route-params';
import { useGetQueueCountsQuery } from '../State/queue-endpoints';
import { palette, textPresets } from '../theme';
import { TabStackNavigator } from './TabStackNavigator';

const TAB_BAR_HEIGHT = 58;

/** The largest scale at which five labels fit across a 360-point screen. */
const MAX_LABEL_SCALE = 1.2;

interface TabDefinition {
  name: keyof TabParams;
  label: string;
  icon: IconName;
  initialRouteName: keyof TabStackParams;
}

const TABS: TabDefinition[] = [
  { name: 'HomeTab', label: 'Home', icon: 'home', initialRouteName: 'Home' },
  {
    name: 'ContactsTab',
    label: 'Contacts',
    icon: 'account-multiple',
    initialRouteName: 'ContactSearch',
  },
  { name: 'EventsTab', label: 'Events', icon: 'calendar-star', initialRouteName: 'EventList' },
  {
    name: 'TasksTab',
    label: 'Tasks',
    icon: 'checkbox-marked-outline',
    initialRouteName: 'TaskList',
  },
  { name: 'MoreTab', label: 'More', icon: 'dots-horizontal', initialRouteName: 'More' },
];

const BottomTabs = createBottomTabNavigator<TabParams>();

export function MainTabs(): ReactElement {
  const insets = useSafeAreaInsets();
  const { attentionCount } = useGetQueueCountsQuery(undefined, {
    selectFromResult: ({ data }) => ({ attentionCount: data?.attentionCount ?? 0 }),
  });

  return (
    <>
      <BottomTabs.Navigator
        screenOptions={{
          headerShown: false,
          tabBarHideOnKeyboard: true,
          tabBarInactiveTintColor: palette.mutedText,
          tabBarLabelPosition: 'below-icon',
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        }}
      >
        {TABS.map(tab => (
          <BottomTabs.Screen
            key={tab.name}
            name={tab.name}
            options={getTabOptions(tab, tab.name === 'MoreTab' ? attentionCount : 0)}
          >
            {() => <TabStackNavigator initialRouteName={tab.initialRouteName} />}
          </BottomTabs.Screen>
        ))}
      </BottomTabs.Navigator>
      <PaymentRecovery />
    </>
  );
}

function getTabOptions(
  { label, icon }: TabDefinition,
  badgeCount: number,
): BottomTabNavigationOptions {
  return {
    title: label,
    tabBarBadge: badgeCount > 0 ? badgeCount : undefined,
    tabBarAccessibilityLabel:
      badgeCount > 0 ? `${label}, ${formatCount(badgeCount, 'change')} to review` : label,
    tabBarIcon: ({ color }) => <Icon name={icon} color={color} size={26} />,
    tabBarLabel: ({ color }) => (
      <Text maxFontSizeMultiplier={MAX_LABEL_SCALE} style={[styles.label, { color }]}>
        {label}
      </Text>
    ),
  };
}

const styles = StyleSheet.create({
  label: { ...textPresets.detail, fontSize: 12 },
});
