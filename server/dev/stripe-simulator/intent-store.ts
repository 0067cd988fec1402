import { SimulatedError, type SimulatedIntent } from './payment-intents.js';

/** Holds PaymentIntents by connected account. An account cannot read another account's intents. */
export class IntentStore {
  private readonly entries: { accountId: string; intent: SimulatedIntent }[] = [];

  addIntent(accountId: string, intent: SimulatedIntent): void {
    this.entries.push({ accountId, intent });
  }

  listIntents(accountId: string): SimulatedIntent[] {
    return this.entries.filter(entry => entry.accountId === accountId).map(entry => entry.intent);
  }

  getIntent(accountId: string, intentId: string): SimulatedIntent {
    const intent = this.listIntents(accountId).find(({ id }) => id === intentId);
    if (!intent) {
      throw new SimulatedError(404, 'resource_missing', `No such payment_intent: '${intentId}'`);
    }
    return intent;
  }

  getIntentBySecret(clientSecret: string): SimulatedIntent {
    const entry = this.entries.find(({ intent }) => intent.client_secret === clientSecret);
    if (!entry) {
      throw new SimulatedError(404, 'resource_missing', 'clientSecret matches no PaymentIntent');
    }
    return entry.intent;
  }
}
