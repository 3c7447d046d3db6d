import { DOMParser, onWarningStopParsing, type Document } from '@xmldom/xmldom';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const ANDROID_DIRECTORY = 'android/app/src/main';

export const IOS_DIRECTORIES = [
  'ios/NotificationService',
  'ios/Shared',
  'ios/Sunup',
  'ios/Widgets',
];

/** Lists the paths under `directories` that match `pattern`. */
export function listFiles(directories: string[], pattern: RegExp): string[] {
  return directories
    .flatMap(directory =>
      readdirSync(directory, { encoding: 'utf8', recursive: true }).map(path =>
        join(directory, path),
      ),
    )
    .filter(path => pattern.test(path));
}

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

export function readXml(path: string): Document {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  try {
    return parser.parseFromString(readText(path), 'text/xml');
  } catch (cause) {
    throw new Error(`${path} is not well-formed XML`, { cause });
  }
}

/** Lists the first capture group of each match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match[1] ?? []);
}
