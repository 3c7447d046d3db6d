import { casual as german } from 'chrono-node/de';
import {
  casual as monthFirstEnglish,
  GB as dayFirstEnglish,
  type Chrono,
} from 'chrono-node/en';
import { casual as spanish } from 'chrono-node/es';
import { casual as french } from 'chrono-node/fr';
import { casual as italian } from 'chrono-node/it';
import { casual as japanese } from 'chrono-node/ja';
import { casual as korean } from 'chrono-node/ko';
import { casual as dutch } from 'chrono-node/nl';
import { casual as portuguese } from 'chrono-node/pt';
import { casual as chinese } from 'chrono-node/zh/hans';

/**
 * chrono finds every phrase that could be a date, including "for 20 minutes" and the
 * "at 3" of "Look at 3 flats". These patterns select the phrases that ask for a reminder.
 */
export interface ReminderGrammar {
  chrono: Chrono;
  /** Marks a duration as counted from now. Absent where chrono parses no durations. */
  delay?: RegExp;
  /** Marks a number as a time of day. */
  clock: RegExp;
  /** Words before a phrase that belong to it but that chrono leaves out. */
  prefix?: RegExp;
  /** Words after a phrase that belong to it but that chrono leaves out. */
  suffix?: RegExp;
  /** Keeps an early hour in the morning. */
  morning: RegExp;
  /** Moves an hour past noon, where chrono does not. */
  evening?: RegExp;
}

const ENGLISH: ReminderGrammar = {
  chrono: dayFirstEnglish,
  delay: /\bin (?!the )|from now/i,
  clock:
    /\d ?[ap]\.?m\b|o['’]?clock|(at|by|day|tomorrow) (noon|midday|midnight)/i,
  prefix: /\b(at|by|on) $/i,
  morning: /morning/i,
};

// chrono has no Polish parser, and its Swedish one reads no time of day.
const GRAMMARS: Record<string, ReminderGrammar> = {
  en: ENGLISH,
  'en-US': { ...ENGLISH, chrono: monthFirstEnglish },
  de: {
    chrono: german,
    delay: /\bin (?!der )/i,
    clock: /uhr/i,
    morning: /früh|morgens/i,
  },
  es: {
    chrono: spanish,
    delay: /\b(en|dentro de) (?!la )/i,
    clock: /a las? \d/i,
    prefix: /\b(a|el) $/i,
    suffix: /^ (de la (mañana|madrugada|tarde|noche)|horas)/i,
    morning: /la (mañana|madrugada)/i,
    evening: /tarde|noche/i,
  },
  fr: {
    chrono: french,
    delay: /\bdans (?!l)/i,
    clock: /à \d+ ?h|\d\d ?h ?\d\d/i,
    prefix: /\ble $/i,
    suffix: /^( heures?)?( du matin| du soir| de l['’]après-midi)?/i,
    morning: /matin/i,
    evening: /soir|après-midi/i,
  },
  it: {
    chrono: italian,
    delay: /\b(tra|fra) /i,
    clock: /alle (ore )?\d/i,
    suffix: /^ (di|del|della) (mattin[ao]|pomeriggio|sera)/i,
    morning: /mattin[ao]/i,
    evening: /pomeriggio|sera/i,
  },
  ja: {
    chrono: japanese,
    clock: /\d時|午[前後]|時半?に/,
    suffix: /^(までに|に|から)/,
    morning: /朝/,
  },
  ko: {
    chrono: korean,
    clock: /\d ?시/,
    suffix: /^(에|까지)/,
    morning: /아침|새벽/,
  },
  nl: {
    chrono: dutch,
    delay: /\bover /i,
    clock: /om [\d.:]+ ?uur/i,
    morning: /ochtend|['’]s morgens/i,
  },
  pt: {
    chrono: portuguese,
    clock: /às \d/i,
    suffix: /^( horas?)?( da (manhã|madrugada|tarde|noite))?/i,
    morning: /d[ae] (manhã|madrugada)/i,
    evening: /tarde|noite/i,
  },
  zh: {
    chrono: chinese,
    delay: /后(?!天)/,
    clock: /\d点|[午晚早].*点|点[钟半]/,
    morning: /早|凌晨/,
  },
};

/** Returns the grammar for a BCP 47 `languageTag`, or undefined if chrono has none. */
export function getReminderGrammar(
  languageTag: string,
): ReminderGrammar | undefined {
  return GRAMMARS[languageTag] ?? GRAMMARS[languageTag.replace(/-.*/, '')];
}
