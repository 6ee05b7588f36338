import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { localModuleDirectory } from './nativeProject';

/** Lists the classes under `directory` that extend one of `superclasses`. */
export function listSubclasses(directory: string, superclasses: string[]) {
  const sourceDirectory = path.join(localModuleDirectory, directory);
  const pattern = new RegExp(
    `class (\\w+) ?: (?:${superclasses.join('|')})\\b`,
    'g'
  );
  return readdirSync(sourceDirectory)
    .map((name) => readFileSync(path.join(sourceDirectory, name), 'utf8'))
    .flatMap((source) =>
      [...source.matchAll(pattern)].map(([, className]) => className)
    )
    .sort();
}
