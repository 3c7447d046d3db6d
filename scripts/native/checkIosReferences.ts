import { existsSync } from 'node:fs';
import { IOS_DIRECTORIES, listCaptures, listFiles, readText } from './files';
import { listPhrases, PHRASE_GROUPS } from './iosResources';
import { readTranslations, SOURCE_LOCALE } from './translations';

const SHORTCUTS_PATH = 'ios/Sunup/Intents/SunupShortcuts.swift';

/** Swift names strings and colours in literals, which the compiler does not check. */
export function checkIosReferences(): string[] {
  const paths = listFiles(IOS_DIRECTORIES, /\.swift$/);
  return [
    ...paths.flatMap(checkStringKeys),
    ...paths.flatMap(checkColorNames),
    ...checkPhrases(),
  ];
}

function checkStringKeys(path: string): string[] {
  const { strings } = JSON.parse(readText('ios/Shared/Localizable.xcstrings'));
  const keyPattern = /"((?:intents|liveActivity|widget)\.[^"]+)"/g;
  return listCaptures(readText(path), keyPattern)
    .map(literal => literal.replace(/\\\(.+\)/, '%lld'))
    .filter(key => !(key in strings))
    .map(key => `${path} uses the undefined string ${key}`);
}

function checkColorNames(path: string): string[] {
  return listCaptures(readText(path), /\bColor\("(\w+)"\)/g)
    .filter(name => !existsSync(`ios/Widgets/Colors.xcassets/${name}.colorset`))
    .map(name => `${path} uses the undefined colour ${name}`);
}

function checkPhrases(): string[] {
  const source = readText(SHORTCUTS_PATH);
  return readTranslations()
    .filter(translation => translation.locale === SOURCE_LOCALE)
    .flatMap(translation =>
      PHRASE_GROUPS.flatMap(group =>
        listPhrases(translation, group, '\\(.applicationName)'),
      ),
    )
    .filter(phrase => !source.includes(`"${phrase}"`))
    .map(phrase => `${SHORTCUTS_PATH} lacks the phrase "${phrase}"`);
}
