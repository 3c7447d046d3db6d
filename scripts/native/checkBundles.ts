import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { readText } from './files';

const OUTPUT_DIRECTORY = 'out/bundles';
const EXCLUDED_DIRECTORIES = ['dev', 'test', 'web'];
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
}/hermesc`;

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

function buildReleaseBundle(platform: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--platform=${platform}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    { stdio: 'inherit' },
  );
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    HERMESC_PATH,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return statSync(bytecodePath).size;
}

function listExcludedSources(bundlePath: string): string[] {
  const sourceMap: IndexSourceMap = JSON.parse(readText(`${bundlePath}.map`));
  const paths = sourceMap.sections
    .flatMap(section => section.map.sources)
    .map(source => relative('.', source));
  if (!paths.includes('index.js')) {
    throw new Error(`${bundlePath}.map does not list index.js`);
  }
  return paths.filter(path =>
    EXCLUDED_DIRECTORIES.some(directory => path.startsWith(directory + sep)),
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.jsbundle`;
  buildReleaseBundle(platform, bundlePath);
  const excludedSources = listExcludedSources(bundlePath);
  if (excludedSources.length > 0) {
    throw new Error(`${bundlePath} contains ${excludedSources.join(', ')}`);
  }
  const sizeMb = compileBytecode(bundlePath) / 1e6;
  console.log(`PASS ${platform}: ${sizeMb.toFixed(1)} MB of Hermes bytecode`);
}
