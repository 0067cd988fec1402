import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestTenant } from '../../tests/support/fake-tenant';
import { advanceTime, renderApp } from '../../tests/support/render-app';
import { fillField, openContact, pressButton } from '../../tests/support/screen-actions';
import { failTransactions, SAVE_FAILED_PATTERN } from '../../tests/support/storage-failures';

function createTenantWithContact() {
  const tenant = createTestTenant();
  tenant.addContact({ email: 'ana@bright.example' });
  return tenant;
}

describe('creating', () => {
  async function renderForm() {
    const app = await renderApp({ tenant: createTenantWithContact() });
    await pressButton('New contact');
    await fillField('Last name', 'Bashir');
    return app;
  }

  test.each([
    ['Last name', ' ', 'Enter a first or last name'],
    ['Email', 'omar@cedar', 'Enter a valid email address'],
    ['Phone', '555-010', 'Enter a phone number with 7 to 15 digits'],
    ['Phone', '1234567890123456', 'Enter a phone number with 7 to 15 digits'],
  ])('rejects %s "%s"', async (label, text, expectedMessage) => {
    await renderForm();
    await fillField(label, text);

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('states the maximum length of a field that exceeds it', async () => {
    await renderForm();
    await fillField('Company', 'x'.repeat(201));

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Use 200 characters or fewer');
  });

  test('opens the new record while offline', async () => {
    const { phone } = await renderForm();
    act(() => phone.network.setCondition('offline'));

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Bashir' })).toBeOnTheScreen();
  });

  test('creates one contact for a double tap on Save', async () => {
    const { phone } = await renderForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime(1000);

    expect(phone.network.getRequests('POST /contacts')).toHaveLength(1);
  });

  test('keeps the text when SQLite cannot store the contact', async () => {
    await renderForm();
    failTransactions();

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(SAVE_FAILED_PATTERN);
    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Bashir');
  });

  test('keeps unsaved text when leaving is canceled', async () => {
    await renderForm();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Bashir');
  });

  test('leaves once discarding is confirmed', async () => {
    await renderForm();

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  describe('with the email of another contact', () => {
    async function renderDuplicateWarning() {
      const app = await renderForm();
      await fillField('Email', 'ANA@bright.example');
      await pressButton('Save');
      await screen.findByText('Possible duplicate');
      return app;
    }

    test('opens the existing record without saving', async () => {
      const { tenant } = await renderDuplicateWarning();

      await pressButton('Open existing record');

      expect(await screen.findByRole('heading', { name: 'Ana Ruiz' })).toBeOnTheScreen();
      expect(tenant.records.contacts).toHaveLength(1);
    });

    test('saves on "Save anyway"', async () => {
      await renderDuplicateWarning();

      await pressButton('Save anyway');

      expect(await screen.findByRole('heading', { name: 'Bashir' })).toBeOnTheScreen();
    });
  });
});

describe('editing', () => {
  async function renderForm() {
    const app = await renderApp({ tenant: createTenantWithContact() });
    await openContact('Ana Ruiz');
    await pressButton('Edit contact');
    await fillField('Last name', 'Ruiz-Lee');
    return app;
  }

  test('returns to the updated record', async () => {
    await renderForm();

    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Ana Ruiz-Lee' })).toBeOnTheScreen();
  });

  test("keeps a colleague's concurrent change to another field", async () => {
    const { tenant } = await renderForm();
    tenant.updateContact(tenant.records.contacts[0].id, { company: 'Bright Bakery' });

    await pressButton('Save');

    await waitFor(() =>
      expect(tenant.records.contacts).toMatchObject([
        { lastName: 'Ruiz-Lee', company: 'Bright Bakery' },
      ]),
    );
  });
});
