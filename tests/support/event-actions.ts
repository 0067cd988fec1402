import { act, screen, within } from '@testing-library/react-native';

import type { Registration } from '../../src/Api/generated';
import { createTestTenant } from './fake-tenant';
import type { EventFields } from './record-factories';
import { advanceTime, renderApp } from './render-app';
import { openTab, pressButton } from './screen-actions';

type CheckInOptions = Parameters<typeof renderApp>[0] & { eventFields?: EventFields };

export const OFFLINE: CheckInOptions = {
  configurePhone: phone => phone.network.setCondition('offline'),
};

/** Launches the app, and opens Check-in for a new event with `registrationFieldSets`. */
export async function openCheckIn(
  registrationFieldSets: Partial<Registration>[],
  { eventFields, tenant = createTestTenant(), ...appOptions }: CheckInOptions = {},
) {
  const event = tenant.addEvent(eventFields);
  const registrations = registrationFieldSets.map(fields =>
    tenant.addRegistration({ eventId: event.id, ...fields }),
  );
  const app = await renderApp({ tenant, ...appOptions });
  await openTab('Events');
  await pressButton(event.name);
  await screen.findByLabelText('Search attendees');
  await advanceTime(0);

  /** Delivers one camera frame that contains `code`. */
  async function scanCode(code: string) {
    act(() => app.phone.scanner.scanCode(code));
    await advanceTime(0);
  }

  return { ...app, event, registrations, scanCode };
}

export function getResultCard() {
  return within(screen.getByTestId('check-in-result'));
}

/** Presses Draw or Draw again, and returns the winner's name. */
export async function drawWinner(): Promise<string> {
  await pressButton(/^Draw/);
  return (await screen.findByTestId('raffle-winner')).props.children;
}
