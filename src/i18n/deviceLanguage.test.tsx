import { screen } from '@testing-library/react-native';
import { buildTask } from '../../test/factories';
import { actAndFlush, renderApp } from '../../test/renderApp';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/services/createFakeServices';
import { selectCurrentUser } from '../redux/selectors';

async function changeDeviceLanguage(
  services: FakeServices,
  languageTag: string,
) {
  await actAndFlush(() => services.appState.setForeground(false));
  services.deviceLocale.languageTags = [languageTag];
  await actAndFlush(() => services.appState.setForeground(true));
}

it.each([
  [['zh-Hans-CN'], '今天'],
  [['fi-FI', 'sv-FI'], 'Idag'],
  [['fi-FI'], 'Today'],
])(
  'starts in the first supported language of %j',
  async (languageTags, name) => {
    const services = createFakeServices();
    services.deviceLocale.languageTags = languageTags;

    await renderApp({ services });

    expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
  },
);

describe('after a change of the device language', () => {
  it('translates the open screen', async () => {
    const { services } = await renderApp({ path: 'inbox' });

    await changeDeviceLanguage(services, 'de-DE');

    expect(screen.getByText('Nichts im Eingang')).toBeOnTheScreen();
  });

  it('formats dates in the new language', async () => {
    const { services } = await renderApp({ path: 'today' });

    await changeDeviceLanguage(services, 'de-DE');

    expect(screen.getByText('Mittwoch, 13. Januar')).toBeOnTheScreen();
  });

  it('writes the locale that the server uses for mail and push', async () => {
    const { services, getState } = await renderApp();

    await changeDeviceLanguage(services, 'de-DE');

    expect(selectCurrentUser(getState())?.locale).toBe('de-DE');
  });

  it('translates the scheduled notifications', async () => {
    const { services } = await renderApp({ tasks: [buildTask()] });

    await changeDeviceLanguage(services, 'pl-PL');

    const [summary] = await services.scheduler.listScheduled();
    expect(summary).toMatchObject({ body: '0 zadań na dzisiaj, 1 w skrzynce' });
  });
});
