import {
  KOTLIN_DIRECTORY,
  readInfoPlist,
  readManifestElements,
  readMatches,
  readText,
  readXcodeSettings,
} from './project-files';

describe('iOS', () => {
  test('only a debug build requests dev/index from Metro', () => {
    expect(readText('ios/Lapel/AppDelegate.swift')).toMatch(
      /#if DEBUG\n.*forBundleRoot: "dev\/index"\)\n\s*#else/,
    );
  });

  test('a debug build embeds no bundle of the release entry point', () => {
    expect(readXcodeSettings('Debug').SKIP_BUNDLING).toBe(1);
  });

  test('App Transport Security is enabled', () => {
    expect(readInfoPlist().NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe('Android', () => {
  const APP_GRADLE_PATH = 'android/app/build.gradle';

  test('a debug build requests dev/index from Metro', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)).toContain(
      'jsMainModulePath = "dev/index"',
    );
  });

  test('a release build embeds index.js', () => {
    expect(readMatches(APP_GRADLE_PATH, /entryFile = file\("(.+)"\)/g)).toEqual(['../../index.js']);
  });

  test("cleartext traffic is set by React Native's plugin, which denies it in a release build", () => {
    expect(readManifestElements('application')).toMatchObject([
      { 'android:usesCleartextTraffic': '${usesCleartextTraffic}' },
    ]);
  });

  test('a release build is not signed with the debug key', () => {
    expect(readMatches(APP_GRADLE_PATH, /signingConfig signingConfigs\.(\w+)/g)).toEqual([
      'release',
    ]);
  });

  test.each(['storeFile', 'storePassword', 'keyAlias', 'keyPassword'])(
    'the release %s comes from a Gradle property',
    settingName => {
      const values = readMatches(APP_GRADLE_PATH, new RegExp(`${settingName} (.+)`, 'g'));

      expect(values).toEqual([expect.stringContaining('LAPEL_UPLOAD_')]);
    },
  );

  test('the repository sets no signing property', () => {
    expect(readText('android/gradle.properties')).not.toContain('LAPEL_UPLOAD_');
  });
});
