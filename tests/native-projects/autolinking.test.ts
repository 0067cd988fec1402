import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { readText, resolvePath, runReactNative } from './project-files';

const ML_KIT_PACKAGE = 'react-native-vision-camera-barcode-scanner';

function hasPodspec(packageName) {
  const fileNames = readdirSync(resolvePath(`node_modules/${packageName}`));
  return fileNames.some(fileName => fileName.endsWith('.podspec'));
}

function readCodegenConfig(packageName) {
  return JSON.parse(readText(`node_modules/${packageName}/package.json`)).codegenConfig;
}

const nativePackages = Object.keys(dependencies).filter(
  packageName => packageName !== 'react-native' && hasPodspec(packageName),
);

describe('autolinking', () => {
  let config;

  beforeAll(() => {
    config = JSON.parse(runReactNative(['config']));
  });

  function listUnlinkedPackages(platform) {
    return nativePackages.filter(name => !config.dependencies[name]?.platforms[platform]);
  }

  test('finds both native projects', () => {
    expect(config.project).toMatchObject({
      ios: { sourceDir: resolvePath('ios') },
      android: { packageName: 'com.lapel.staff', mainActivity: '.MainActivity' },
    });
  });

  test('links every native package on Android', () => {
    expect(listUnlinkedPackages('android')).toEqual([]);
  });

  test('links every native package except ML Kit on iOS', () => {
    expect(listUnlinkedPackages('ios')).toEqual([ML_KIT_PACKAGE]);
  });
});

describe('codegen', () => {
  const libraryNames = nativePackages.flatMap(name => readCodegenConfig(name)?.name ?? []);
  let outputDirectory;

  beforeAll(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'lapel-codegen-'));
    runReactNative(['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);
  });

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  test.each(libraryNames)('generates the Android header of %s', libraryName => {
    const headerPath = `android/app/build/generated/source/codegen/jni/${libraryName}.h`;

    expect(existsSync(path.join(outputDirectory, headerPath))).toBe(true);
  });

  test.each(libraryNames)('generates the iOS header of %s', libraryName => {
    const headerPath = `build/generated/ios/ReactCodegen/${libraryName}/${libraryName}.h`;

    expect(existsSync(path.join(outputDirectory, headerPath))).toBe(true);
  });
});
