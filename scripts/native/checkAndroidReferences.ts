import { existsSync } from 'node:fs';
import { basename, dirname, parse } from 'node:path';
import { RESOURCE_DIRECTORY } from './androidResources';
import {
  ANDROID_DIRECTORY,
  listCaptures,
  listFiles,
  readText,
  readXml,
} from './files';

const MANIFEST_PATH = `${ANDROID_DIRECTORY}/AndroidManifest.xml`;

/** Matches `@type/name` in XML and `R.type.name` in Kotlin, but no framework resource. */
const RESOURCE_REFERENCE = /(?:[">]@|(?<![\w.])R\.)([a-z]+[/.]\w+)/g;

export function checkAndroidReferences(): string[] {
  listFiles([ANDROID_DIRECTORY], /\.xml$/).forEach(readXml);
  return [...checkManifestClasses(), ...checkResourceReferences()];
}

function checkManifestClasses(): string[] {
  return listCaptures(readText(MANIFEST_PATH), /android:name="(\.[\w.]+)"/g)
    .map(name => `java/app/sunup${name.replaceAll('.', '/')}.kt`)
    .filter(path => !existsSync(`${ANDROID_DIRECTORY}/${path}`))
    .map(path => `${MANIFEST_PATH} names the missing class ${path}`);
}

function checkResourceReferences(): string[] {
  const definitions = new Set(
    listFiles([RESOURCE_DIRECTORY], /\.\w+$/).flatMap(listDefinitions),
  );
  return listFiles([ANDROID_DIRECTORY], /\.(kt|xml)$/).flatMap(path =>
    listCaptures(readText(path), RESOURCE_REFERENCE)
      .map(reference => reference.replace('.', '/'))
      .filter(reference => !definitions.has(reference))
      .map(reference => `${path} uses the undefined resource ${reference}`),
  );
}

/** Lists the default resources that a file defines, each as `type/name`. */
function listDefinitions(path: string): string[] {
  const directory = basename(dirname(path));
  if (directory === 'values') {
    return Array.from(readXml(path).getElementsByTagName('*')).map(
      element => `${element.tagName}/${element.getAttribute('name')}`,
    );
  }
  const [type] = directory.split('-');
  const viewIds = listCaptures(readText(path), /"@\+(id\/\w+)"/g);
  return [`${type}/${parse(path).name}`, ...viewIds];
}
