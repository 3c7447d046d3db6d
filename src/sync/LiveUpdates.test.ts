import { createFakeCoreServices } from '../../test/services/createFakeCoreServices';
import type { SocketHandlers } from '../services/CoreServices';
import { LiveUpdates } from './LiveUpdates';

function connect() {
  const socket = { send: jest.fn(), close: jest.fn() };
  const openSocket = jest.fn(
    (_url: string, _handlers: SocketHandlers) => socket,
  );
  const services = { ...createFakeCoreServices(), openSocket };
  const requestSync = jest.fn();
  const liveUpdates = new LiveUpdates(services, 'secret', requestSync);
  liveUpdates.connect();
  const getHandlers = () => openSocket.mock.lastCall![1];
  return {
    clock: services.clock,
    getHandlers,
    liveUpdates,
    openSocket,
    requestSync,
    socket,
  };
}

it('sends the token in the first message instead of the URL', () => {
  const { getHandlers, openSocket, socket } = connect();

  getHandlers().onOpen();

  expect(openSocket.mock.lastCall?.[0]).toBe(
    'wss://api.sunup.example/sync/live',
  );
  expect(socket.send).toHaveBeenCalledWith('{"token":"secret"}');
});

it('requests a sync for each message', () => {
  const { getHandlers, requestSync } = connect();

  getHandlers().onMessage('{"type":"changed"}');

  expect(requestSync).toHaveBeenCalledTimes(1);
});

it.each([
  [1_999, 2],
  [2_000, 3],
])(
  '%i ms after a second failure it has connected %i times',
  (delayMs, expectedCount) => {
    const { clock, getHandlers, openSocket } = connect();
    getHandlers().onClose();
    clock.advanceBy(1_000);
    getHandlers().onClose();

    clock.advanceBy(delayMs);

    expect(openSocket).toHaveBeenCalledTimes(expectedCount);
  },
);

it('does not reconnect after a disconnect', () => {
  const { clock, getHandlers, liveUpdates, openSocket } = connect();
  getHandlers().onClose();

  liveUpdates.disconnect();
  clock.advanceBy(60_000);

  expect(openSocket).toHaveBeenCalledTimes(1);
});
