import { setImmediate as flushPromises } from 'node:timers/promises';
import { createSpeechRecognizer } from './createSpeechRecognizer';

async function startSession({
  status = 'available',
  canInstall = true,
  hasProcessLocally = true,
} = {}) {
  const startedRecognitions = [];
  class FakeRecognition {
    static available = async () => status;
    static install = async () => canInstall;
    start() {
      startedRecognitions.push(this);
    }
  }
  if (hasProcessLocally) {
    FakeRecognition.prototype.processLocally = false;
  }
  const listener = {
    onStart: jest.fn(),
    onTranscript: jest.fn(),
    onEnd: jest.fn(),
  };
  createSpeechRecognizer(FakeRecognition).startListening('fr-FR', listener);
  await flushPromises();
  return { recognition: startedRecognitions[0], listener };
}

describe('the browser speech recognizer', () => {
  it.each(['available', 'downloadable'])(
    'listens on the device when the language is %s',
    async status => {
      const { recognition } = await startSession({ status });

      expect(recognition).toMatchObject({
        lang: 'fr-FR',
        processLocally: true,
      });
    },
  );

  it.each([
    { hasProcessLocally: false },
    { status: 'unavailable' },
    { status: 'downloadable', canInstall: false },
  ])('with %j ends as unavailable without listening', async options => {
    const { recognition, listener } = await startSession(options);

    expect(recognition).toBeUndefined();
    expect(listener.onEnd.mock.calls).toEqual([['unavailable']]);
  });

  it('joins the results into one transcript', async () => {
    const { recognition, listener } = await startSession();

    recognition.onresult({
      results: [[{ transcript: 'acheter' }], [{ transcript: ' du pain' }]],
    });

    expect(listener.onTranscript.mock.calls).toEqual([['acheter du pain']]);
  });

  it.each([
    ['not-allowed', 'denied'],
    ['no-speech', 'noSpeech'],
    ['aborted', 'interrupted'],
  ])('reports the error %s as %s', async (error, reason) => {
    const { recognition, listener } = await startSession();

    recognition.onerror({ error });
    recognition.onend();

    expect(listener.onEnd.mock.calls).toEqual([[reason]]);
  });
});
