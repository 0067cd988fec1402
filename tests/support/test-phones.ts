import axios from 'axios';

import type { FakeBackend } from '../../dev/fake-backend/fake-backend';
import { FakeCardTerminal } from '../../dev/services/fake-card-terminal';
import { createFakePhone } from '../../dev/services/fake-phone';
import { createHttpPresentCard } from '../../dev/services/present-card';
import { getRealServer } from './real-server';

/** Returns stand-in device services whose network leads to the real server. */
export function createServerPhone(serverAdapter = axios.getAdapter('fetch')) {
  const { apiUrl, stripeSimulatorUrl } = getRealServer();
  return createFakePhone({
    apiUrl,
    serverAdapter,
    cardTerminal: new FakeCardTerminal({ presentCard: createHttpPresentCard(stripeSimulatorUrl) }),
  });
}

/** Returns stand-in device services whose network leads to the fake backend. */
export function createFakeBackendPhone({ apiUrl, httpAdapter, presentCard }: FakeBackend) {
  const cardTerminal = new FakeCardTerminal({ presentCard });
  return createFakePhone({ apiUrl, serverAdapter: httpAdapter, cardTerminal });
}
