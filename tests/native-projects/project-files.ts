import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { XcodeProject } from '@bacons/xcode';
import { DOMParser } from '@xmldom/xmldom';
import plist from 'plist';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
export const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/lapel/staff';

export function resolvePath(relativePath: string) {
  return path.resolve(PROJECT_ROOT, relativePath);
}

export function readText(relativePath: string) {
  return readFileSync(resolvePath(relativePath), 'utf8');
}

/** Returns the first capture group of each match of the global `pattern`. Throws if none matches. */
export function readMatches(relativePath: string, pattern: RegExp) {
  const matches = [...readText(relativePath).matchAll(pattern)].map(match => match[1]);
  if (matches.length === 0) {
    throw new Error(`${relativePath} does not match ${pattern}`);
  }
  return matches;
}

export function readPlist(relativePath: string) {
  return plist.parse(readText(relativePath));
}

/** Returns each `tagName` element as an object of its attributes, `parentName` and `text`. */
export function readXmlElements(relativePath: string, tagName: string) {
  const document = new DOMParser().parseFromString(readText(relativePath), 'text/xml');
  return [...document.getElementsByTagName(tagName)].map(element => ({
    ...Object.fromEntries([...element.attributes].map(({ name, value }) => [name, value])),
    parentName: element.parentNode.nodeName,
    text: element.textContent,
  }));
}

export function readManifestElements(tagName: string) {
  return readXmlElements('android/app/src/main/AndroidManifest.xml', tagName);
}

export function readInfoPlist() {
  return readPlist('ios/Lapel/Info.plist');
}

export function readXcodeTarget() {
  const project = XcodeProject.open(resolvePath('ios/Lapel.xcodeproj/project.pbxproj'));
  return project.rootObject.getMainAppTarget('ios');
}

export function readXcodeSettings(configurationName: 'Debug' | 'Release') {
  const { buildConfigurations } = readXcodeTarget().props.buildConfigurationList.props;
  return buildConfigurations.find(({ props }) => props.name === configurationName).props
    .buildSettings;
}

/** Returns the files of an Xcode build phase, relative to the project root. */
export function listBuildPhasePaths(buildPhase) {
  return buildPhase.props.files.map(file =>
    path.relative(PROJECT_ROOT, file.props.fileRef.getRealPath()),
  );
}

/** Runs the React Native command line and returns its standard output. */
export function runReactNative(args: string[]) {
  return execFileSync(resolvePath('node_modules/.bin/react-native'), args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
  });
}
