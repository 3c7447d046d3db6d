import { buildAndroidResources, RESOURCE_DIRECTORY } from './androidResources';

const buildStringsXml = (widget: Record<string, string>) =>
  buildAndroidResources([
    { locale: 'en', strings: { quickActions: {}, widget } },
  ])[`${RESOURCE_DIRECTORY}/values/strings.xml`];

describe('buildAndroidResources', () => {
  it.each([
    ["Aujourd'hui", "Aujourd\\'hui"],
    ['"Today"', '\\"Today\\"'],
    ['Plan & <do>', 'Plan &amp; &lt;do>'],
    ['@home or @work', '\\@home or @work'],
    ['100% done', '100% done'],
    ['{{count}}% done', '%d%% done'],
  ])('writes the text %s as %s', (emptyTitle, expected) => {
    expect(buildStringsXml({ emptyTitle })).toContain(
      `<string name="widget_empty_title">${expected}</string>`,
    );
  });

  it('groups plural forms into one resource', () => {
    const xml = buildStringsXml({
      taskCount_one: '{{count}} zadanie',
      taskCount_few: '{{count}} zadania',
    });

    expect(xml).toContain(`
    <plurals name="widget_task_count">
        <item quantity="one">%d zadanie</item>
        <item quantity="few">%d zadania</item>
    </plurals>`);
  });

  it.each([
    ['de', 'values-de'],
    ['zh-Hans', 'values-b+zh+Hans'],
  ])('writes locale %s to the directory %s', (locale, directory) => {
    const files = buildAndroidResources([
      { locale, strings: { quickActions: {}, widget: {} } },
    ]);

    expect(Object.keys(files)).toContain(
      `${RESOURCE_DIRECTORY}/${directory}/strings.xml`,
    );
  });

  it('names the locale and group when a group is missing', () => {
    expect(() =>
      buildAndroidResources([{ locale: 'sv', strings: { quickActions: {} } }]),
    ).toThrow('Locale sv has no native.widget');
  });
});
