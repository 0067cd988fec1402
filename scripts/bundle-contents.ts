import { SourceMap, type SourceMapPayload } from 'node:module';
import path from 'node:path';

export interface PackageSize {
  name: string;
  byteCount: number;
}

/** Returns the members of `sourcePaths` that are in `dev/`, relative to `projectRoot`. */
export function findDevModules(sourcePaths: string[], projectRoot: string): string[] {
  return sourcePaths
    .map(sourcePath => path.relative(projectRoot, sourcePath))
    .filter(relativePath => relativePath.startsWith('dev/'));
}

/** Attributes each line of an unminified `bundle` to its package. Returns the largest first. */
export function measurePackageSizes(bundle: string, payload: SourceMapPayload): PackageSize[] {
  const sourceMap = new SourceMap(payload);
  const byteCounts = new Map<string, number>();

  bundle.split('\n').forEach((line, lineIndex) => {
    const entry = sourceMap.findEntry(lineIndex, line.length);
    const name = getPackageName('originalSource' in entry ? entry.originalSource : undefined);
    byteCounts.set(name, (byteCounts.get(name) ?? 0) + Buffer.byteLength(`${line}\n`));
  });

  return [...byteCounts]
    .map(([name, byteCount]) => ({ name, byteCount }))
    .sort((first, second) => second.byteCount - first.byteCount);
}

function getPackageName(sourcePath: string | undefined): string {
  if (sourcePath === undefined) {
    return '(JSON and module wrappers)';
  }
  return /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1] ?? '(Lapel)';
}
