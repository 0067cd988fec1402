import { readFileSync } from 'node:fs';

import { name as componentName } from '../../app.json';
import {
  ANDROID_RESOURCE_DIRECTORY,
  KOTLIN_DIRECTORY,
  readInfoPlist,
  readMatches,
  readText,
  readXcodeSettings,
  readXmlElements,
  resolvePath,
} from './project-files';

const APP_ID = 'com.lapel.staff';
const APP_GRADLE_PATH = 'android/app/build.gradle';

function readAndroidResources(relativePath, tagName) {
  return readXmlElements(`${ANDROID_RESOURCE_DIRECTORY}/${relativePath}`, tagName);
}

describe('iOS', () => {
  /** Reads the IHDR chunk of the PNG file that the asset catalog names. */
  function readIconHeader() {
    const iconDirectory = 'ios/Lapel/Images.xcassets/AppIcon.appiconset';
    const [{ filename }] = JSON.parse(readText(`${iconDirectory}/Contents.json`)).images;
    const png = readFileSync(resolvePath(`${iconDirectory}/${filename}`));
    return { width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25] };
  }

  test('the display name is Lapel', () => {
    expect(readInfoPlist().CFBundleDisplayName).toBe('Lapel');
  });

  test.each(['Debug', 'Release'])(`the %s bundle identifier is ${APP_ID}`, configurationName => {
    expect(readXcodeSettings(configurationName).PRODUCT_BUNDLE_IDENTIFIER).toBe(APP_ID);
  });

  test('the scene starts the component that the entry points register', () => {
    expect(readText('ios/Lapel/SceneDelegate.swift')).toContain(
      `withModuleName: "${componentName}"`,
    );
  });

  test('the icon is 1024 pixels square without an alpha channel, as the App Store requires', () => {
    const rgbColorType = 2;

    expect(readIconHeader()).toEqual({ width: 1024, height: 1024, colorType: rgbColorType });
  });

  test('the launch screen is black', () => {
    const storyboardPath = `ios/Lapel/${readInfoPlist().UILaunchStoryboardName}.storyboard`;

    expect(readXmlElements(storyboardPath, 'color')).toMatchObject([
      { key: 'backgroundColor', red: '0.0', green: '0.0', blue: '0.0' },
    ]);
  });
});

describe('Android', () => {
  test('the display name is Lapel', () => {
    expect(readAndroidResources('values/strings.xml', 'string')).toMatchObject([
      { name: 'app_name', text: 'Lapel' },
    ]);
  });

  test(`the application id is ${APP_ID}`, () => {
    expect(readMatches(APP_GRADLE_PATH, /applicationId "(.+)"/g)).toEqual([APP_ID]);
  });

  test('the activity starts the component that the entry points register', () => {
    expect(readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${componentName}"`,
    );
  });

  test.each(['background', 'foreground', 'monochrome'])(
    'the adaptive icon has a %s layer',
    layerName => {
      expect(readAndroidResources('mipmap-anydpi/ic_launcher.xml', layerName)).toHaveLength(1);
    },
  );

  test('the launch screen is black', () => {
    const windowBackground = readAndroidResources('values/styles.xml', 'item').find(
      item => item.name === 'android:windowBackground',
    );
    const color = readAndroidResources('values/colors.xml', 'color').find(
      ({ name }) => `@color/${name}` === windowBackground.text,
    );

    expect(color.text).toBe('#000000');
  });
});

test('both icons are drawn from the same paths', () => {
  const iosPaths = readXmlElements('ios/app-icon.svg', 'path');
  const androidPaths = readAndroidResources('drawable/ic_launcher_foreground.xml', 'path');

  expect(androidPaths.map(path => path['android:pathData'])).toEqual(iosPaths.map(path => path.d));
});

test('both platforms have the same version', () => {
  expect(readMatches(APP_GRADLE_PATH, /versionName "(.+)"/g)).toEqual([
    readXcodeSettings('Release').MARKETING_VERSION,
  ]);
});
