import {
  KOTLIN_DIRECTORY,
  readInfoPlist,
  readMatches,
  readPlist,
  readText,
  readXcodeSettings,
} from './project-files';

const SDK_DIRECTORY = 'node_modules/@stripe/stripe-terminal-react-native';

function readNumber(relativePath, pattern) {
  return Number(readMatches(relativePath, pattern)[0]);
}

describe('iOS', () => {
  const minimumVersion = readNumber(
    `${SDK_DIRECTORY}/stripe-terminal-react-native.podspec`,
    /ios: '([\d.]+)'/g,
  );

  test("the Podfile's deployment target meets the SDK's minimum", () => {
    const version = readNumber('ios/Podfile', /^deployment_target = '(.+)'/gm);

    expect(version).toBeGreaterThanOrEqual(minimumVersion);
  });

  test.each(['Debug', 'Release'])(
    "the %s deployment target meets the SDK's minimum",
    configurationName => {
      const version = Number(readXcodeSettings(configurationName).IPHONEOS_DEPLOYMENT_TARGET);

      expect(version).toBeGreaterThanOrEqual(minimumVersion);
    },
  );

  test('the background mode bluetooth-central is enabled', () => {
    expect(readInfoPlist().UIBackgroundModes).toContain('bluetooth-central');
  });

  test('a release build has the Tap to Pay entitlement', () => {
    const entitlements = readPlist(`ios/${readXcodeSettings('Release').CODE_SIGN_ENTITLEMENTS}`);

    expect(entitlements['com.apple.developer.proximity-reader.payment.acceptance']).toBe(true);
  });

  test('a debug build has no entitlements, so that any team can sign it', () => {
    expect(readXcodeSettings('Debug').CODE_SIGN_ENTITLEMENTS).toBeUndefined();
  });
});

describe('Android', () => {
  test("minSdkVersion meets the SDK's minimum", () => {
    const minimumLevel = readNumber(
      `${SDK_DIRECTORY}/android/build.gradle`,
      /minSdkVersion (\d+)/g,
    );

    const level = readNumber('android/build.gradle', /minSdkVersion = (\d+)/g);

    expect(level).toBeGreaterThanOrEqual(minimumLevel);
  });

  test('kotlinVersion is 2.2 or later', () => {
    const version = readNumber('android/build.gradle', /kotlinVersion = "(\d+\.\d+)/g);

    expect(version).toBeGreaterThanOrEqual(2.2);
  });

  test("kotlinVersion overrides React Native's version of the Kotlin plugin", () => {
    expect(readText('android/build.gradle')).toContain('kotlin-gradle-plugin:$kotlinVersion');
  });

  test('onCreate returns first in the Tap to Pay process, and otherwise notifies the SDK', () => {
    const statements = readText(`${KOTLIN_DIRECTORY}/MainApplication.kt`)
      .split('\n')
      .map(line => line.trim())
      .filter(line => line !== '' && !line.startsWith('//'));
    const startIndex = statements.indexOf('super.onCreate()') + 1;

    expect(statements.slice(startIndex, startIndex + 2)).toEqual([
      'if (TapToPay.isInTapToPayProcess()) return',
      'TerminalApplicationDelegate.onCreate(this)',
    ]);
  });
});
