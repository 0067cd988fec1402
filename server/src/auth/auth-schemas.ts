import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema } from '../http/field-schemas.js';
import { staffUserSchema, tenantSchema } from '../tenants/tenant-schemas.js';

export const credentialsSchema = z
  .object({
    username: createRequiredTextSchema(254),
    password: z.string().min(1).max(1024),
    organization: createTextSchema(100).optional().describe("The tenant's slug"),
  })
  .meta({ id: 'Credentials' });

export const profileSchema = z
  .object({ tenant: tenantSchema, staffUser: staffUserSchema })
  .meta({ id: 'Profile' });

export const sessionSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), ...profileSchema.shape })
  .meta({ id: 'Session' });

export const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(200) });

export type Credentials = z.infer<typeof credentialsSchema>;
export type Profile = z.infer<typeof profileSchema>;
