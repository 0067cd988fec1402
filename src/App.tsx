import { type ReactElement, useState } from 'react';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AppFrame } from './Navigation/AppFrame';
import { RootNavigator } from './Navigation/RootNavigator';
import { type AppServices, ServicesContext } from './Services/app-services';
import { createStore } from './State/store';

export function App({ services }: { services: AppServices }): ReactElement {
  const [store] = useState(() => createStore(services));

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="light-content" />
          <AppFrame>
            <RootNavigator />
          </AppFrame>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
