// The entry point of release builds.

import { API_URL } from '@env';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/Services/native/native-services';
import { NativeRoot } from './src/Services/native/NativeRoot';
import { StripeCardTerminal } from './src/Services/native/stripe-terminal/stripe-card-terminal';
import { StripeTerminalBridge } from './src/Services/native/stripe-terminal/StripeTerminalBridge';

const cardTerminal = new StripeCardTerminal();
const services = createNativeServices(API_URL, cardTerminal);

function ReleaseApp() {
  return (
    <NativeRoot>
      <StripeTerminalBridge terminal={cardTerminal} />
      <App services={services} />
    </NativeRoot>
  );
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
