// `npm run check:bundles`: builds both release bundles as Xcode and Gradle do, and inspects them.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import type { SourceMapPayload } from 'node:module';
import path from 'node:path';

import { findDevModules, measurePackageSizes } from './bundle-contents';

const OUTPUT_DIRECTORY = 'build/bundles';
const LISTED_PACKAGE_COUNT = 12;
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

/** The package's only Linux binary is for x64. Its macOS binary is universal. */
const IS_HERMESC_AVAILABLE = process.platform === 'darwin' || process.arch === 'x64';

/** These bundles are never installed, so any https address serves. */
const API_URL = 'https://lapel.example.org';

function buildBundle(platform: string, bundlePath: string, sourceMapPath: string): void {
  const options = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${OUTPUT_DIRECTORY}`,
  ];
  execFileSync('node_modules/.bin/react-native', ['bundle', ...options], {
    env: { ...process.env, API_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  execFileSync(HERMESC_PATH, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
}

function printSize(label: string, byteCount: number): void {
  const kilobytes = Math.round(byteCount / 1000).toLocaleString('en-US');
  console.log(`${kilobytes.padStart(8)} kB  ${label}`);
}

function checkBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  buildBundle(platform, bundlePath, sourceMapPath);
  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as SourceMapPayload;
  const devModules = findDevModules(sourceMap.sources, process.cwd());
  if (devModules.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${devModules.join(', ')}`);
  }

  console.log(`\n${platform}: ${sourceMap.sources.length} modules, none from dev/`);
  if (IS_HERMESC_AVAILABLE) {
    compileBytecode(bundlePath, bytecodePath);
    printSize('Hermes bytecode', statSync(bytecodePath).size);
  } else {
    console.log(`Not compiled: hermesc has no binary for ${process.platform}-${process.arch}`);
  }
  printSize('JavaScript, unminified, whose largest parts are:', statSync(bundlePath).size);
  const packageSizes = measurePackageSizes(readFileSync(bundlePath, 'utf8'), sourceMap);
  for (const { name, byteCount } of packageSizes.slice(0, LISTED_PACKAGE_COUNT)) {
    printSize(`  ${name}`, byteCount);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkBundle('ios');
checkBundle('android');
