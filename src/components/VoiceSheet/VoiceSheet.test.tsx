import { screen, within } from '@testing-library/react-native';
import { pressButton } from '../../../test/formActions';
import {
  actAndFlush,
  advanceTimers,
  renderApp,
  renderComponent,
} from '../../../test/renderApp';
import { createFakeServices } from '../../../test/services/createFakeServices';
import { selectTasks } from '../../redux/selectors';
import { CaptureBar } from '../CaptureBar/CaptureBar';

// react-native-modal gives the label to its content view as well.
const getSheet = () => within(screen.getAllByLabelText('Add by voice').at(-1));

async function openSheet(services = createFakeServices()) {
  const { getState } = await renderComponent(
    <CaptureBar draftKey="test" placeholder="" bottomInset={0} />,
    { services },
  );
  await pressButton('Add by voice');
  const recognizer = services.speechRecognizer;
  return {
    recognizer,
    getTasks: () => selectTasks(getState()),
    dictateText: text => actAndFlush(() => recognizer.emitTranscript(text)),
    endSession: reason => actAndFlush(() => recognizer.emitEnd(reason)),
  };
}

describe('the voice sheet', () => {
  it('listens in the device language', async () => {
    const services = createFakeServices();
    services.deviceLocale.getLanguageTags = () => ['fi-FI', 'en-GB'];

    const { recognizer } = await openSheet(services);

    expect(recognizer.languageTag).toBe('fi-FI');
  });

  it('shows the transcript as it arrives', async () => {
    const { dictateText } = await openSheet();

    await dictateText('Defrost the freezer');

    expect(getSheet().getByText('Defrost the freezer')).toBeOnTheScreen();
  });

  it('saves the transcript with its spoken reminder', async () => {
    const { dictateText, getTasks } = await openSheet();
    await dictateText('Defrost the freezer at 6\u202FPM');

    await pressButton('Save');

    expect(getTasks()).toMatchObject([
      {
        title: 'Defrost the freezer',
        source: 'voice',
        reminderAt: new Date(2027, 0, 13, 18).toISOString(),
      },
    ]);
  });

  it('discards the transcript on Cancel', async () => {
    const { dictateText, getTasks } = await openSheet();
    await dictateText('Defrost the freezer');

    await pressButton('Cancel');

    expect(getTasks()).toEqual([]);
    expect(screen.queryByText('Defrost the freezer')).toBeNull();
  });

  it.each(['Save', 'Cancel', 'Edit as text'])(
    'closes the microphone on %s',
    async buttonName => {
      const { dictateText, recognizer } = await openSheet();
      await dictateText('Defrost the freezer');

      await pressButton(buttonName);

      expect(recognizer.listener).toBeNull();
    },
  );

  it.each(['Save', 'Cancel'])(
    'leaves the capture bar empty on %s',
    async buttonName => {
      const { dictateText } = await openSheet();
      await dictateText('Defrost the freezer');

      await pressButton(buttonName);

      expect(screen.getByLabelText('New task')).toHaveTextContent('');
    },
  );

  it('moves the transcript to the capture bar for editing', async () => {
    const { dictateText } = await openSheet();
    await dictateText('Defrost the breezer');

    await pressButton('Edit as text');

    expect(screen.getByLabelText('New task')).toHaveTextContent(
      'Defrost the breezer',
    );
  });

  it('keeps the transcript after an interruption', async () => {
    const { dictateText, endSession } = await openSheet();
    await dictateText('Defrost the');

    await endSession('interrupted');

    expect(screen.getByText('Interrupted')).toBeOnTheScreen();
    expect(getSheet().getByText('Defrost the')).toBeOnTheScreen();
  });

  it('appends to the transcript when listening resumes', async () => {
    const { dictateText, endSession } = await openSheet();
    await dictateText('Defrost the');
    await endSession('interrupted');
    await pressButton('Start listening');

    await dictateText('freezer');

    expect(getSheet().getByText('Defrost the freezer')).toBeOnTheScreen();
  });

  it.each([
    ['noSpeech', 'Nothing heard'],
    ['finished', 'Nothing heard'],
    ['unavailable', 'Voice isn’t available'],
    ['denied', 'Sunup can’t hear you'],
  ])('explains a silent session that ends as %s', async (reason, message) => {
    const { endSession } = await openSheet();

    await endSession(reason);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('opens Settings when permission is denied', async () => {
    const { endSession, recognizer } = await openSheet();
    await endSession('denied');

    await pressButton('Open Settings');

    expect(recognizer.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('an unsaved transcript', () => {
  async function dictateInInbox() {
    const app = await renderApp({ path: 'inbox' });
    await pressButton('Add by voice');
    await actAndFlush(() =>
      app.services.speechRecognizer.emitTranscript('Defrost the'),
    );
    return app;
  }

  it('stays in the capture bar when a link opens another screen', async () => {
    const { runtime } = await dictateInInbox();

    await actAndFlush(() => runtime.links.openPath('settings'));
    await advanceTimers();
    await pressButton('Back');

    expect(screen.getByLabelText('New task')).toHaveTextContent('Defrost the');
  });

  it('stays in the capture bar when the app is killed', async () => {
    const { runtime, services } = await dictateInInbox();
    runtime.stop();
    await screen.unmount();

    await renderApp({ services, path: 'inbox', signIn: false });

    expect(screen.getByLabelText('New task')).toHaveTextContent('Defrost the');
  });
});
