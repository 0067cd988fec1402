import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT, resolvePath } from './project-files';

const TRANSFORM_SCRIPT = `
  const [babelPath, projectRoot, entryPath] = process.argv.slice(1);
  require(babelPath).transformFileSync(entryPath, { cwd: projectRoot }).code`;
const CACHE_VERSION_SCRIPT = 'require(process.argv[1]).cacheVersion';

/** .env files are read from the working directory, so the developer's own files have no effect. */
let workingDirectory;

beforeEach(() => {
  workingDirectory = mkdtempSync(path.join(tmpdir(), 'lapel-env-'));
});

afterEach(() => rmSync(workingDirectory, { recursive: true }));

function writeApiUrl(fileName, apiUrl) {
  writeFileSync(path.join(workingDirectory, fileName), `API_URL=${apiUrl}\n`);
}

function evaluateScript(script, args, env) {
  return execFileSync(process.execPath, ['--print', script, ...args], {
    cwd: workingDirectory,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Transforms index.js with the project's Babel configuration. Metro sets BABEL_ENV likewise. */
function transformEntryPoint(env) {
  const args = [require.resolve('@babel/core'), PROJECT_ROOT, resolvePath('index.js')];
  return evaluateScript(TRANSFORM_SCRIPT, args, env);
}

function readMetroCacheVersion() {
  return evaluateScript(CACHE_VERSION_SCRIPT, [resolvePath('metro.config.js')], {});
}

test('a release build inlines API_URL from .env', () => {
  writeApiUrl('.env', 'https://file.example.org');

  expect(transformEntryPoint({ BABEL_ENV: 'production' })).toContain('https://file.example.org');
});

test('API_URL in the environment overrides .env', () => {
  writeApiUrl('.env', 'http://localhost:3000');

  const code = transformEntryPoint({ BABEL_ENV: 'production', API_URL: 'https://ci.example.org' });

  expect(code).toContain('https://ci.example.org');
});

test.each([undefined, 'http://lapel.example.org', 'lapel.example.org', 'https://'])(
  'a release build fails when API_URL is %s',
  apiUrl => {
    expect(() => transformEntryPoint({ BABEL_ENV: 'production', API_URL: apiUrl })).toThrow(
      'API_URL must be an https URL',
    );
  },
);

test.each(['.env.local', '.env.production', '.env.production.local'])(
  'a release build fails when %s overrides .env with an http URL',
  fileName => {
    writeApiUrl('.env', 'https://lapel.example.org');
    writeApiUrl(fileName, 'http://localhost:3000');

    expect(() => transformEntryPoint({ BABEL_ENV: 'production' })).toThrow(
      'API_URL must be an https URL',
    );
  },
);

test('a debug build accepts an http URL', () => {
  writeApiUrl('.env', 'http://localhost:3000');

  expect(transformEntryPoint({ BABEL_ENV: 'development' })).toContain('http://localhost:3000');
});

test("changing API_URL invalidates Metro's cache", () => {
  writeApiUrl('.env', 'https://old.example.org');
  const oldCacheVersion = readMetroCacheVersion();

  writeApiUrl('.env', 'https://new.example.org');

  expect(readMetroCacheVersion()).not.toBe(oldCacheVersion);
});
