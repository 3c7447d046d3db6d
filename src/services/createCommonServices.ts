import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  getLocales,
  getTimeZone,
  uses24HourClock,
} from 'react-native-localize';
import { v7 as createUuid } from 'uuid';

import type { CoreServices, Socket, SocketHandlers } from './CoreServices';

type CommonServices = Pick<
  CoreServices,
  'openSocket' | 'clock' | 'createId' | 'storage' | 'deviceLocale' | 'logError'
>;

function openSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = event => handlers.onMessage(String(event.data));
  socket.onclose = () => handlers.onClose();
  return {
    send: data => socket.send(data),
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}

/** Creates the core services whose implementation is the same on phones and in browsers. */
export function createCommonServices(): CommonServices {
  return {
    openSocket,
    clock: {
      now: () => Date.now(),
      setTimeout(callback, delayMs) {
        const timeoutId = setTimeout(callback, delayMs);
        return () => clearTimeout(timeoutId);
      },
    },
    createId: () => createUuid(),
    storage: createAsyncStorage('sunup'),
    deviceLocale: {
      getLanguageTags: () => getLocales().map(locale => locale.languageTag),
      getTimezone: getTimeZone,
      uses24HourClock,
    },
    logError: (message, error) => console.warn(message, error),
  };
}
