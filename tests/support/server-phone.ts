import axios from 'axios';

import { FakeCardTerminal } from '../../dev/services/fake-card-terminal';
import { createFakePhone } from '../../dev/services/fake-phone';
import { createHttpPresentCard } from '../../dev/services/present-card';
import { getRealServer } from './real-server';

/** Returns stand-in device services whose network leads to the real server. */
export function createServerPhone() {
  const { apiUrl, stripeSimulatorUrl } = getRealServer();
  return createFakePhone({
    apiUrl,
    serverAdapter: axios.getAdapter('fetch'),
    cardTerminal: new FakeCardTerminal({ presentCard: createHttpPresentCard(stripeSimulatorUrl) }),
  });
}
