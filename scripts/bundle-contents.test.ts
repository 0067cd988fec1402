import { findDevModules, measurePackageSizes } from './bundle-contents';

describe('findDevModules', () => {
  test("returns a module in the project's dev directory", () => {
    const sourcePaths = ['/lapel/src/App.tsx', '/lapel/dev/services/fake-sqlite.ts'];

    expect(findDevModules(sourcePaths, '/lapel')).toEqual(['dev/services/fake-sqlite.ts']);
  });

  test("ignores a package's dev directory", () => {
    expect(findDevModules(['/lapel/node_modules/redux/dev/index.js'], '/lapel')).toEqual([]);
  });

  test('ignores a dev directory above the project root', () => {
    expect(findDevModules(['/home/dev/lapel/src/App.tsx'], '/home/dev/lapel')).toEqual([]);
  });
});

describe('measurePackageSizes', () => {
  /** Maps line N of a bundle to `sources[N]`. */
  function createSourceMap(sources) {
    const mappings = sources.map((_source, index) => (index === 0 ? 'AAAA' : 'ACAA')).join(';');
    return { version: 3, sources, names: [], mappings };
  }

  test('sums the lines of each package, largest first', () => {
    const sourceMap = createSourceMap([
      '/lapel/src/App.tsx',
      '/lapel/node_modules/zod/index.js',
      '/lapel/node_modules/zod/core.js',
    ]);

    expect(measurePackageSizes('app\nzod\nzod', sourceMap)).toEqual([
      { name: 'zod', byteCount: 8 },
      { name: '(Lapel)', byteCount: 4 },
    ]);
  });

  test('attributes a nested scoped package to itself', () => {
    const sourceMap = createSourceMap(['/lapel/node_modules/a/node_modules/@scope/b/index.js']);

    expect(measurePackageSizes('b', sourceMap)).toEqual([{ name: '@scope/b', byteCount: 2 }]);
  });
});
