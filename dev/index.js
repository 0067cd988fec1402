// The entry point of debug builds.

import { DEBUG_CARD_TERMINAL, PORT, STRIPE_SIMULATOR_PORT } from '@env';
import { AppRegistry, TurboModuleRegistry } from 'react-native';

import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/Services/native/native-services';
import { NativeRoot } from '../src/Services/native/NativeRoot';
import { FakeCardTerminal } from './services/fake-card-terminal';
import { createHttpPresentCard } from './services/present-card';

/** Returns the development machine's address as this phone or emulator reaches it. */
function getMetroHostname() {
  const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return new URL(scriptURL).hostname;
}

function registerAppWithFakeTerminal() {
  const hostname = getMetroHostname();
  const cardTerminal = new FakeCardTerminal({
    presentCard: createHttpPresentCard(`http://${hostname}:${STRIPE_SIMULATOR_PORT ?? 12111}`),
    stepDelayMs: 1200,
  });
  const services = createNativeServices(`http://${hostname}:${PORT ?? 3000}`, cardTerminal);

  function DebugApp() {
    return (
      <NativeRoot>
        <App services={services} />
      </NativeRoot>
    );
  }

  AppRegistry.registerComponent(appName, () => DebugApp);
}

if (DEBUG_CARD_TERMINAL === 'stripe') {
  require('../index');
} else {
  registerAppWithFakeTerminal();
}
