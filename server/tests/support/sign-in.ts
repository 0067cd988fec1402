import { DEV_PASSWORD } from '../../dev/membership-system.js';
import { insertTenantWithStaff } from './factories.js';

/** Inserts a tenant whose membership system is the stand-in, and returns its staff user. */
export function insertStaffAccount(server, tenantFields = {}, staffFields = {}) {
  const { tokenUrl } = server.membershipSystem;
  return insertTenantWithStaff(server.pool, { tokenUrl, ...tenantFields }, staffFields);
}

/** Signs in with the correct password, unless `fields` has another. */
export function postLogin(server, { username }, fields = {}) {
  return server.api.post('/auth/login').send({ username, password: DEV_PASSWORD, ...fields });
}
