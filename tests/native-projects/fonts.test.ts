import { readdirSync } from 'node:fs';
import path from 'node:path';

import { openSync as openFont } from 'fontkit';

import { typefaces } from '../../src/theme';
import {
  listBuildPhasePaths,
  readInfoPlist,
  readMatches,
  readXcodeTarget,
  resolvePath,
} from './project-files';

jest.mock('react-native', () => ({ StyleSheet: { create: styles => styles } }));

/** The icon package's podspec and Gradle script copy this directory's fonts into the app. */
const ICON_FONT_DIRECTORY = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const fontFamilies = Object.values(typefaces);

test.each(fontFamilies)(
  '%s is both a file name (Android) and its PostScript name (iOS)',
  family => {
    expect(openFont(resolvePath(`assets/fonts/${family}.ttf`)).postscriptName).toBe(family);
  },
);

test('Info.plist registers exactly the typefaces and the icon font', () => {
  const expectedPaths = [
    ...fontFamilies.map(family => `fonts/${family}.ttf`),
    ...readdirSync(resolvePath(ICON_FONT_DIRECTORY)),
  ];

  expect(new Set(readInfoPlist().UIAppFonts)).toEqual(new Set(expectedPaths));
});

test('Xcode copies assets/fonts into the app', () => {
  expect(listBuildPhasePaths(readXcodeTarget().getResourcesBuildPhase())).toContain('assets/fonts');
});

test('Gradle copies assets into the app', () => {
  const [assetDirectory] = readMatches('android/app/build.gradle', /assets\.srcDir "(.+)"/g);

  expect(path.join('android/app', assetDirectory)).toBe('assets');
});
