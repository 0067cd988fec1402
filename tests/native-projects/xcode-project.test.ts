import { existsSync, readdirSync } from 'node:fs';

import {
  listBuildPhasePaths,
  readInfoPlist,
  readPlist,
  readXcodeTarget,
  resolvePath,
} from './project-files';

const PRIVACY_MANIFEST_PATH = 'ios/Lapel/PrivacyInfo.xcprivacy';

const target = readXcodeTarget();
const sourcePaths = listBuildPhasePaths(target.getSourcesBuildPhase());
const resourcePaths = listBuildPhasePaths(target.getResourcesBuildPhase());

test('the target compiles exactly the Swift files in ios/Lapel', () => {
  const swiftPaths = readdirSync(resolvePath('ios/Lapel'))
    .filter(fileName => fileName.endsWith('.swift'))
    .map(fileName => `ios/Lapel/${fileName}`);

  expect(new Set(sourcePaths)).toEqual(new Set(swiftPaths));
});

test.each(resourcePaths)('the resource %s exists', resourcePath => {
  expect(existsSync(resolvePath(resourcePath))).toBe(true);
});

test('the target includes the privacy manifest', () => {
  expect(resourcePaths).toContain(PRIVACY_MANIFEST_PATH);
});

test('the privacy manifest declares no tracking', () => {
  expect(readPlist(PRIVACY_MANIFEST_PATH).NSPrivacyTracking).toBe(false);
});

test('Info.plist names the scene delegate, without which an iOS 27 build crashes at launch', () => {
  const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest;

  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
  ]);
});
