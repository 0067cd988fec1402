import { readInfoPlist, readManifestElements, readMatches } from './project-files';

const PERMISSIONS_SERVICE_PATH = 'src/Services/native/permissions.ts';

describe('iOS', () => {
  const [handlerList] = readMatches('ios/Podfile', /^setup_permissions\(\[(.+)\]\)/gm);
  const handlerNames = handlerList.match(/\w+/g);

  /** Returns the Info.plist keys that react-native-permissions requires for `handlerName`. */
  function readUsageKeys(handlerName) {
    return readMatches(
      `node_modules/react-native-permissions/ios/${handlerName}/RNPermissionHandler${handlerName}.mm`,
      /@"(NS\w+UsageDescription)"/g,
    );
  }

  function toConstantCase(pascalCaseName) {
    return pascalCaseName.replace(/\B[A-Z]/g, '_$&').toUpperCase();
  }

  test('the Podfile has handlers for exactly the permissions that the app requests', () => {
    const requestedNames = readMatches(PERMISSIONS_SERVICE_PATH, /\bIOS\.(\w+)/g);

    expect(new Set(handlerNames.map(toConstantCase))).toEqual(new Set(requestedNames));
  });

  test.each(handlerNames.flatMap(readUsageKeys))('Info.plist has a sentence for %s', usageKey => {
    expect(readInfoPlist()[usageKey]).toMatch(/^[A-Z].+\.$/);
  });
});

describe('Android', () => {
  const requestedNames = new Set(readMatches(PERMISSIONS_SERVICE_PATH, /\bANDROID\.(\w+)/g));
  const installTimeNames = ['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'NFC'];

  function findPermission(name) {
    return readManifestElements('uses-permission').find(
      permission => permission['android:name'] === `android.permission.${name}`,
    );
  }

  test.each([...requestedNames, ...installTimeNames])('the manifest declares %s', name => {
    expect(findPermission(name)).toBeDefined();
  });

  test('fine location is declared only up to API level 30', () => {
    expect(findPermission('ACCESS_FINE_LOCATION')['android:maxSdkVersion']).toBe('30');
  });

  test('a Bluetooth scan does not require fine location', () => {
    expect(findPermission('BLUETOOTH_SCAN')['android:usesPermissionFlags']).toBe(
      'neverForLocation',
    );
  });

  test.each(['bluetooth', 'camera', 'location', 'nfc'])('%s hardware is optional', featureName => {
    expect(readManifestElements('uses-feature')).toContainEqual(
      expect.objectContaining({
        'android:name': `android.hardware.${featureName}`,
        'android:required': 'false',
      }),
    );
  });
});
