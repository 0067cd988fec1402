import { z } from 'zod';

export const databaseUrlSchema = z
  .string('Not set')
  .regex(/^postgres(ql)?:\/\//, 'Expected a URL such as postgres://user:password@host:5432/lapel');

export const encryptionKeySchema = z
  .string('Not set')
  .regex(/^[A-Za-z0-9+/]{43}=?$/, 'Expected 32 bytes in base64, as from `openssl rand -base64 32`')
  .transform(key => Buffer.from(key, 'base64'));

export const portSchema = z.coerce.number().int().min(0).max(65_535);

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const proxyListSchema = z
  .string()
  .refine(
    list => list.split(',').every(address => proxyAddressSchema.safeParse(address.trim()).success),
    'Expected a hop count, or a list of IP addresses and subnets',
  );

/** Express reads a number as a hop count, and a string as a list of addresses or subnets. */
const trustProxySchema = z.union([
  z.string().regex(/^\d+$/).transform(Number),
  z.stringbool(),
  proxyListSchema,
]);

export const serverEnvironmentSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    HOST: z.string().default('0.0.0.0'),
    PORT: portSchema.default(3000),
    ENCRYPTION_KEY: encryptionKeySchema,
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string('Not set').includes('@', 'Expected an email address'),
    STRIPE_SECRET_KEY: z.string().optional(),
    STRIPE_WEBHOOK_SECRET: z.string().optional(),
    TRUST_PROXY: trustProxySchema.default(false),
  })
  .refine(variables => !variables.STRIPE_SECRET_KEY || variables.STRIPE_WEBHOOK_SECRET, {
    path: ['STRIPE_WEBHOOK_SECRET'],
    error: 'Required with STRIPE_SECRET_KEY, because refunds arrive by webhook',
  });

/** Throws an error that names each invalid variable. An empty variable is unset. */
export function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: NodeJS.ProcessEnv = process.env,
): Variables {
  const setVariables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(setVariables));
  if (!result.success) {
    const lines = result.error.issues.map(issue => `${issue.path.join('.')}: ${issue.message}`);
    throw new Error(lines.join('\n'));
  }
  return result.data;
}
