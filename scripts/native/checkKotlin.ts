import { spawnSync } from 'node:child_process';
import { ANDROID_DIRECTORY } from './files';

export function checkKotlin(): string[] {
  const { error, status, stdout, stderr } = spawnSync(
    'ktlint',
    ['--relative', `${ANDROID_DIRECTORY}/**/*.kt`],
    { encoding: 'utf8' },
  );
  if (error) return [`Cannot run ktlint from PATH: ${error.message}`];
  return status === 0 ? [] : [stdout + stderr];
}
