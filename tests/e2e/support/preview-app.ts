import { expect, type Page } from '@playwright/test';

import type { Credentials } from '../../../src/Api/generated';

type AccessibleName = string | RegExp;

/** Drives the app in the preview. Queries skip the screens that a navigator keeps mounted. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: AccessibleName) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string) {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true });
  }

  /** Returns one of the controls outside the phone's frame. */
  getControl(label: string) {
    return this.page.getByLabel('Preview controls').getByLabel(label);
  }

  async pressButton(name: AccessibleName) {
    await this.getButton(name).click();
  }

  async fillField(name: string, text: string) {
    await this.getField(name).fill(text);
  }

  async signIn({ username, password }: Credentials) {
    await this.fillField('Username', username);
    await this.fillField('Password', password);
    await this.pressButton('Sign in');
    await expect(this.page.getByRole('tab', { name: 'Home' })).toBeVisible();
  }

  async openTab(name: 'Home' | 'Contacts' | 'Events' | 'Tasks' | 'More') {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Presses the card whose first line is `title`. */
  async pressCard(title: string) {
    await this.pressButton(new RegExp(`^${title}`));
  }

  async openContact(name: string) {
    await this.openTab('Contacts');
    await this.pressCard(name);
  }

  async openEvent(name: string) {
    await this.openTab('Events');
    await this.pressButton(new RegExp(name));
  }

  async addNote(body: string) {
    await this.pressButton('Add note');
    await this.fillField('Note', body);
    await this.pressButton('Save');
    await expect(this.getField('Note')).toBeHidden();
    await expect(this.getText(body)).toBeVisible();
  }

  /** Opens More › Sync and waits until the PendingAction queue is empty. */
  async waitForEmptyQueue() {
    await this.openTab('More');
    await this.pressCard('Sync');
    await expect(this.getText('No changes waiting')).toBeVisible();
  }

  /** Pays by tap from the Payment amount screen. */
  async payAmount(dollars: string) {
    await this.fillField('Amount', dollars);
    await this.pressButton('Continue');
  }

  async scanCode(code: string) {
    await this.getControl('Code in front of the camera').fill(code);
    await this.pressButton('Scan');
  }
}
