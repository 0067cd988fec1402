import axios from 'axios';

/** `timeout` authorizes the card, after which the terminal reports a timeout. */
export type CardOutcome = 'success' | 'decline' | 'timeout';

/** Tells the processor's stand-in that a card was presented for the intent of `clientSecret`. */
export type PresentCard = (clientSecret: string, outcome: CardOutcome) => void | Promise<void>;

/** Presents cards to the Stripe simulator that the development server starts at `simulatorUrl`. */
export function createHttpPresentCard(simulatorUrl: string): PresentCard {
  return async (clientSecret, outcome) => {
    await axios.post(`${simulatorUrl}/test/present-card`, { clientSecret, outcome });
  };
}
