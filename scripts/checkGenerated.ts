import { execSync } from 'node:child_process';

const GENERATED_PATHS =
  'server/openapi.json src/services/generated ios android';

function readUncommittedChanges(): string {
  const options = { encoding: 'utf8', maxBuffer: Infinity } as const;
  return (
    execSync(`git status --porcelain -- ${GENERATED_PATHS}`, options) +
    execSync(`git diff -- ${GENERATED_PATHS}`, options)
  );
}

const changesBefore = readUncommittedChanges();
execSync('npm run --silent generate:api && npm run --silent generate:native');

if (readUncommittedChanges() !== changesBefore) {
  console.error(
    `Generated files under ${GENERATED_PATHS} were stale and have been regenerated; commit them.`,
  );
  process.exitCode = 1;
}
