import { expect, test } from 'vitest';
import { parseEnvironment, serverEnvironmentSchema } from './config.js';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://lapel:secret@127.0.0.1/lapel',
  ENCRYPTION_KEY: Buffer.alloc(32, 7).toString('base64'),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Lapel <mail@lapel.example>',
};

function parseVariables(variables = {}) {
  return parseEnvironment(serverEnvironmentSchema, { ...REQUIRED_VARIABLES, ...variables });
}

test('applies the defaults of the optional variables', () => {
  expect(parseVariables()).toMatchObject({ HOST: '0.0.0.0', PORT: 3000, TRUST_PROXY: false });
});

test('decodes ENCRYPTION_KEY', () => {
  expect(parseVariables().ENCRYPTION_KEY).toEqual(Buffer.alloc(32, 7));
});

test('treats an empty variable as unset', () => {
  expect(parseVariables({ PORT: '' }).PORT).toBe(3000);
});

test('names every missing variable in one error', () => {
  expect(() => parseEnvironment(serverEnvironmentSchema, {})).toThrow(
    /^DATABASE_URL: .*\nENCRYPTION_KEY: .*\nSMTP_URL: .*\nMAIL_FROM: .*$/,
  );
});

test.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/lapel'],
  ['ENCRYPTION_KEY', Buffer.alloc(16).toString('base64')],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['SMTP_URL', 'https://127.0.0.1'],
  ['MAIL_FROM', 'Lapel'],
  ['TRUST_PROXY', 'proxy.example'],
])('rejects %s=%s by name', (name, value) => {
  expect(() => parseVariables({ [name]: value })).toThrow(`${name}: `);
});

test('omits an invalid value from the error, because it may hold a password', () => {
  expect(() => parseVariables({ DATABASE_URL: 'mysql://lapel:hunter2@127.0.0.1' })).toThrow(
    expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
  );
});

test('requires STRIPE_WEBHOOK_SECRET with STRIPE_SECRET_KEY', () => {
  expect(() => parseVariables({ STRIPE_SECRET_KEY: 'sk_test_1' })).toThrow(
    'STRIPE_WEBHOOK_SECRET: ',
  );
});

test.each([
  ['1', 1],
  ['true', true],
  ['false', false],
  ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
])('parses TRUST_PROXY=%s to %j', (value, expected) => {
  expect(parseVariables({ TRUST_PROXY: value }).TRUST_PROXY).toBe(expected);
});
