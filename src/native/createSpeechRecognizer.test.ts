import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createSpeechRecognizer } from './createSpeechRecognizer';

function startSession({ permission = 'granted', isAvailable = true } = {}) {
  const events = new EventEmitter();
  const createSubscriber = eventName => handler => {
    events.on(eventName, handler);
    return { remove: () => events.off(eventName, handler) };
  };
  const nativeSpeech = {
    requestPermission: async () => permission,
    isAvailable: async () => isAvailable,
    startListening: jest.fn(),
    cancelListening: jest.fn(),
    onTranscript: createSubscriber('transcript'),
    onEnd: createSubscriber('end'),
  };
  const listener = {
    onStart: jest.fn(),
    onTranscript: jest.fn(),
    onEnd: jest.fn(),
  };
  const session = createSpeechRecognizer(nativeSpeech).startListening(
    'de-DE',
    listener,
  );
  return { events, nativeSpeech, listener, session };
}

describe('the phone speech recognizer', () => {
  it('listens in the requested language once permission is granted', async () => {
    const { nativeSpeech } = startSession();

    await flushPromises();

    expect(nativeSpeech.startListening.mock.calls).toEqual([['de-DE']]);
  });

  it.each([
    [{ permission: 'denied' }, 'denied'],
    [{ isAvailable: false }, 'unavailable'],
  ])('with %j ends as %s without listening', async (options, reason) => {
    const { nativeSpeech, listener } = startSession(options);

    await flushPromises();

    expect(listener.onEnd.mock.calls).toEqual([[reason]]);
    expect(nativeSpeech.startListening).not.toHaveBeenCalled();
  });

  it('does not listen when cancelled during the permission prompt', async () => {
    const { nativeSpeech, session } = startSession();

    session.cancel();
    await flushPromises();

    expect(nativeSpeech.startListening).not.toHaveBeenCalled();
  });

  it('forwards transcripts only until the session ends', async () => {
    const { events, listener } = startSession();
    await flushPromises();

    events.emit('transcript', { text: 'Brot kaufen' });
    events.emit('end', { reason: 'finished' });
    events.emit('transcript', { text: 'Milch' });

    expect(listener.onTranscript.mock.calls).toEqual([['Brot kaufen']]);
  });
});
