import { screen, waitFor } from '@testing-library/react-native';

import { createTestTenant } from '../../tests/support/fake-tenant';
import { advanceTime, renderApp } from '../../tests/support/render-app';
import { fillField, openContact, pressButton } from '../../tests/support/screen-actions';

async function renderRecord() {
  const tenant = createTestTenant();
  const contact = tenant.addContact({ firstName: '', lastName: 'Ruiz', phone: '555 010 0100' });
  await renderApp({ tenant });
  await openContact('Ruiz');
  return { tenant, contact };
}

async function editPhone(text: string) {
  await pressButton('Edit phone');
  await fillField('Phone', text);
}

test('restores the value on Cancel', async () => {
  await renderRecord();
  await editPhone('555 010 0122');

  await pressButton('Cancel');

  expect(screen.getByText('555 010 0100')).toBeOnTheScreen();
});

test('stores an emptied field as null', async () => {
  const { tenant } = await renderRecord();
  await editPhone('');

  await pressButton('Save');

  await waitFor(() => expect(tenant.records.contacts).toMatchObject([{ phone: null }]));
});

test('rejects an invalid value', async () => {
  await renderRecord();
  await editPhone('555');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/7 to 15 digits/);
});

test('rejects emptying the only name', async () => {
  await renderRecord();
  await pressButton('Show name and company');
  await pressButton('Edit last name');
  await fillField('Last name', '');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter a first or last name');
});

test('warns about an email that a colleague has just given to another contact', async () => {
  const { tenant } = await renderRecord();
  tenant.addContact({ firstName: 'Omar', email: 'omar@cedar.example' });
  await pressButton('Edit email');
  await fillField('Email', 'omar@cedar.example');

  await pressButton('Save');

  expect(await screen.findByText('Possible duplicate')).toBeOnTheScreen();
});

test('asks before leaving an unsaved edit', async () => {
  await renderRecord();
  await editPhone('555 010 0122');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

describe('when a colleague changed the same field', () => {
  async function renderConflict() {
    const { tenant, contact } = await renderRecord();
    await editPhone('555 010 0122');
    tenant.updateContact(contact.id, { phone: '555 010 0188', updatedByName: 'Chris Wu' });
    await pressButton('Save');
    await screen.findByText('Which phone number?');
    return tenant;
  }

  test("shows the colleague's name and value", async () => {
    await renderConflict();

    expect(screen.getByText('Chris Wu also changed it for Ruiz.')).toBeOnTheScreen();
    expect(screen.getByText('555 010 0188')).toBeOnTheScreen();
  });

  test.each([
    ['Keep mine', '555 010 0122'],
    ['Keep theirs', '555 010 0188'],
  ])('"%s" leaves %s on the phone and the server', async (label, expectedPhone) => {
    const tenant = await renderConflict();

    await pressButton(label);
    await advanceTime(0);

    expect(screen.getByText(/^555 010/)).toHaveTextContent(expectedPhone);
    expect(tenant.records.contacts).toMatchObject([{ phone: expectedPhone }]);
  });

  test('reopens a postponed choice from the record', async () => {
    await renderConflict();
    await pressButton('Decide later');
    expect(screen.queryByText('Which phone number?')).not.toBeOnTheScreen();

    await pressButton('Your edit needs attention');

    expect(await screen.findByText('Which phone number?')).toBeOnTheScreen();
  });
});
