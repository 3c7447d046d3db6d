import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/formActions';
import { actAndFlush, advanceTimers, renderApp } from '../../../test/renderApp';
import {
  enterText,
  renderTaskDetail,
} from '../../../test/screens/renderTaskDetail';
import type { TaskFields } from '../../services/generated';

describe('title and notes', () => {
  it.each([
    ['Title', '  Call  the plumber ', { title: 'Call the plumber' }],
    ['Notes', 'Kitchen\nBathroom', { notes: 'Kitchen\nBathroom' }],
    ['Notes', '', { notes: null }],
  ])('saves %s %j on blur', async (label, text, expected) => {
    const { getStoredTask } = await renderTaskDetail();

    await enterText(label, text, 'blur');

    expect(getStoredTask()).toMatchObject(expected);
  });

  it('saves on going back', async () => {
    const { getStoredTask } = await renderTaskDetail();
    await enterText('Notes', 'Ask for a quote');

    await pressButton('Back');

    expect(getStoredTask()?.notes).toBe('Ask for a quote');
  });

  it('saves when the app enters the background', async () => {
    const { services, getStoredTask } = await renderTaskDetail();
    await enterText('Notes', 'Ask for a quote');

    await actAndFlush(() => services.appState.setForeground(false));

    expect(getStoredTask()?.notes).toBe('Ask for a quote');
  });

  it('shows a remote edit only in the field that has no draft', async () => {
    const { editElsewhere } = await renderTaskDetail();
    await enterText('Notes', 'Ask for a quote');

    await editElsewhere({ title: 'Email plumber', notes: 'Remote notes' });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Email plumber');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(
      'Ask for a quote',
    );
  });

  it.each([
    ['A task needs a title', 'Title', ' '],
    ['Titles can have up to 500 characters', 'Title', 'a'.repeat(501)],
    ['Notes can have up to 20,000 characters', 'Notes', 'a'.repeat(20_001)],
  ])(
    'says "%s" and keeps the text after reopening',
    async (message, label, text) => {
      await renderTaskDetail();
      await enterText(label, text, 'blur');

      await pressButton('Back');
      await pressButton(/^Call plumber/);

      expect(screen.getByRole('alert')).toHaveTextContent(message);
      expect(screen.getByLabelText(label)).toHaveProp('value', text);
    },
  );

  it('discards an invalid edit on request', async () => {
    await renderTaskDetail();
    await enterText('Title', '');

    await pressButton('Discard edit');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call plumber');
  });
});

describe('notes that were being typed when the app was killed', () => {
  async function killWhileTyping(remoteFields?: TaskFields) {
    const app = await renderTaskDetail();
    await enterText('Notes', 'Ask for a quote');
    if (remoteFields) {
      await app.editElsewhere(remoteFields);
    }
    app.runtime.stop();
    await screen.unmount();
    await actAndFlush();
    return app;
  }

  it('are saved when the task is next opened', async () => {
    const { services, path, getStoredTask } = await killWhileTyping();
    expect(getStoredTask()?.notes).toBe('The tap drips');

    await renderApp({ services, path, signIn: false });

    expect(getStoredTask()?.notes).toBe('Ask for a quote');
  });

  it('do not overwrite newer notes from another device', async () => {
    const { services, path, getStoredTask } = await killWhileTyping({
      notes: 'Booked for Monday',
    });

    await renderApp({ services, path, signIn: false });

    expect(getStoredTask()?.notes).toBe('Booked for Monday');
  });

  it('are reported as unsaved after an edit on another device', async () => {
    const { services, path } = await killWhileTyping({
      notes: 'Booked for Monday',
    });

    await renderApp({ services, path, signIn: false });
    await advanceTimers();

    expect(
      screen.getByText(/^This text changed on another device/),
    ).toBeOnTheScreen();
    expect(screen.getByText('Ask for a quote')).toBeOnTheScreen();
  });
});
