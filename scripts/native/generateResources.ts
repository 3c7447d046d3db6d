import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { buildResources } from './buildResources';

for (const [path, content] of Object.entries(buildResources())) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}
