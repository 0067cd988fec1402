import { describeProblem } from './problem-messages';

test.each(['lost_card', 'stolen_card', 'fraudulent'])(
  'words %s as a plain decline',
  declineCode => {
    expect(describeProblem({ code: 'declined', declineCode })).toEqual({
      title: 'Card declined',
      message: 'The bank declined the card. Ask for another one.',
    });
  },
);

test('states payableCents when the balance has changed', () => {
  const { message } = describeProblem({ code: 'exceeds_balance', payableCents: 6000 });

  expect(message).toContain('$60.00 is due now.');
});
