import {
  ANDROID_RESOURCE_DIRECTORY,
  readInfoPlist,
  readManifestElements,
  readMatches,
  readText,
  readXmlElements,
} from './project-files';

describe('iOS', () => {
  const PRIVATE_STORAGE_PATH = 'ios/Lapel/PrivateStorage.swift';

  test('the app delegate calls preparePrivateStorage', () => {
    expect(readText('ios/Lapel/AppDelegate.swift')).toContain('try preparePrivateStorage()');
  });

  test('SQLite stores its files under Application Support, as preparePrivateStorage expects', () => {
    expect(readInfoPlist().RNNitroSQLite_DatabaseLocation).toBe('ApplicationSupport');
  });

  test('the directory that is excluded from backups is the database directory', () => {
    expect(readMatches(PRIVATE_STORAGE_PATH, /databaseDirectoryName = "(.+)"/g)).toEqual(
      readMatches('src/Services/native/sqlite.ts', /DATABASE_DIRECTORY = '(.+)'/g),
    );
  });

  test('the keychain service that is cleared after a reinstall is the one with the tokens', () => {
    expect(readMatches(PRIVATE_STORAGE_PATH, /keychainService = "(.+)"/g)).toEqual(
      readMatches('src/Services/native/keychain.ts', /KEYCHAIN_SERVICE = '(.+)'/g),
    );
  });
});

describe('Android', () => {
  const [application] = readManifestElements('application');

  test('backups are disabled', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes the files directory, which holds the databases',
    sectionName => {
      const resourceName = application['android:dataExtractionRules'].replace('@', '');
      const rulesPath = `${ANDROID_RESOURCE_DIRECTORY}/${resourceName}.xml`;

      expect(readXmlElements(rulesPath, 'exclude')).toContainEqual(
        expect.objectContaining({ parentName: sectionName, domain: 'file', path: '.' }),
      );
    },
  );
});
