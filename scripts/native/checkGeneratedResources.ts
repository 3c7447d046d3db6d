import { existsSync } from 'node:fs';
import { buildResources } from './buildResources';
import { readText } from './files';

export function checkGeneratedResources(): string[] {
  return Object.entries(buildResources())
    .filter(
      ([path, content]) => !existsSync(path) || readText(path) !== content,
    )
    .map(([path]) => `${path} is stale: run npm run generate:native`);
}
