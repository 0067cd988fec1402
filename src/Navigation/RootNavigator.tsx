import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SignInScreen } from '../0-Auth/SignInScreen';
import { useAppSelector } from '../State/hooks';
import { selectSessionStatus } from '../State/session-slice';
import { useSessionLifecycle } from '../State/use-session-lifecycle';
import { palette, typefaces } from '../theme';
import { renderEventRootScreens } from './event-screens';
import { MainTabs } from './MainTabs';
import { renderPaymentScreens } from './payment-screens';
import { RootStack } from './stacks';

// Android falls back to the system font when a single-weight typeface is given another weight.
const REGULAR_FONT = { fontFamily: typefaces.sans, fontWeight: 'normal' } as const;
const BOLD_FONT = { fontFamily: typefaces.sansBold, fontWeight: 'normal' } as const;

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    primary: palette.sectionTitle,
    background: palette.background,
    card: palette.background,
    text: palette.text,
    border: palette.card,
    notification: palette.primary,
  },
  fonts: { regular: REGULAR_FONT, medium: REGULAR_FONT, bold: BOLD_FONT, heavy: BOLD_FONT },
};

export function RootNavigator(): ReactElement | null {
  useSessionLifecycle();
  const sessionStatus = useAppSelector(selectSessionStatus);

  if (sessionStatus === 'restoring') {
    return null;
  }
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        {sessionStatus === 'signedIn' ? (
          <>
            <RootStack.Screen name="Tabs" component={MainTabs} />
            {renderEventRootScreens()}
            {renderPaymentScreens()}
          </>
        ) : (
          <RootStack.Screen name="SignIn" component={SignInScreen} />
        )}
      </RootStack.Navigator>
    </NavigationContainer>
  );
}
