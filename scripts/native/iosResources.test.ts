import { buildIosResources } from './iosResources';
import type { Translation } from './translations';

const buildTranslation = (locale: string, strings: Translation['strings']) => ({
  locale,
  strings: {
    intents: {},
    liveActivity: {},
    permissions: {},
    push: {},
    quickActions: {},
    widget: {},
    addTaskPhrases: { phrase1: 'Add to {{applicationName}}' },
    showTodayPhrases: { phrase1: 'Show {{applicationName}}' },
    ...strings,
  },
});

const buildCatalog = (path: string, translations: Translation[]) =>
  JSON.parse(buildIosResources(translations)[`ios/${path}.xcstrings`] ?? '')
    .strings;

describe('buildIosResources', () => {
  it('writes plural forms under the key that SwiftUI derives', () => {
    const widget = { taskCount_other: '{{count}}件' };

    const catalog = buildCatalog('Shared/Localizable', [
      buildTranslation('en', {}),
      buildTranslation('ja', { widget }),
    ]);

    expect(catalog['widget.taskCount %lld'].localizations.ja).toEqual({
      variations: {
        plural: {
          other: { stringUnit: { state: 'translated', value: '%lld件' } },
        },
      },
    });
  });

  it('keys a usage description by its Info.plist key', () => {
    const permissions = { NSMicrophoneUsageDescription: 'To hear you.' };

    const catalog = buildCatalog('Sunup/InfoPlist', [
      buildTranslation('en', { permissions }),
    ]);

    expect(Object.keys(catalog)).toEqual(['NSMicrophoneUsageDescription']);
  });

  it('keys translated Siri phrases by the first English phrase', () => {
    const addTaskPhrases = { phrase1: 'Neu in {{applicationName}}' };

    const catalog = buildCatalog('Sunup/AppShortcuts', [
      buildTranslation('en', {}),
      buildTranslation('de', { addTaskPhrases }),
    ]);

    expect(
      catalog['Add to ${applicationName}'].localizations.de.stringSet.values,
    ).toEqual(['Neu in ${applicationName}']);
  });

  it('rejects a Siri phrase without the application name', () => {
    const addTaskPhrases = { phrase1: 'Add a task' };

    expect(() =>
      buildIosResources([buildTranslation('en', { addTaskPhrases })]),
    ).toThrow(
      'native.addTaskPhrases.phrase1 in locale en lacks {{applicationName}}',
    );
  });
});
