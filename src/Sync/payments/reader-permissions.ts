import type { CardMethod } from '../../Api/generated';
import { TerminalError } from '../../Services/card-terminal';
import type { Permissions } from '../../Services/device-services';

const REQUIRED_PERMISSIONS = { tap: ['location'], reader: ['location', 'bluetooth'] } as const;

export async function checkReaderPermissions(
  permissions: Permissions,
  method: CardMethod,
): Promise<boolean> {
  const grants = await Promise.all(
    REQUIRED_PERMISSIONS[method].map(name => permissions.checkPermission(name)),
  );
  return grants.every(Boolean);
}

/** Prompts for each permission that `method` requires, and rejects at the first denial. */
export async function requestReaderPermissions(
  permissions: Permissions,
  method: CardMethod,
): Promise<void> {
  for (const name of REQUIRED_PERMISSIONS[method]) {
    if (!(await permissions.requestPermission(name))) {
      throw new TerminalError(`${name}_denied`, `The ${name} permission is denied`);
    }
  }
}
