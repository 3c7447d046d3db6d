import {
  createHandlerBoundToURL,
  getCacheKeyForURL,
  precacheAndRoute,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { registerNotificationHandlers } from './registerNotificationHandlers';

declare const self: ServiceWorkerGlobalScope;

const APP_SHELL_URL = '/index.html';

precacheAndRoute(self.__WB_MANIFEST);

// The precache manifest exists only in a build, not under Vite's dev server.
if (getCacheKeyForURL(APP_SHELL_URL)) {
  registerRoute(new NavigationRoute(createHandlerBoundToURL(APP_SHELL_URL)));
}

// The app is one bundle, so an open page needs nothing from the previous release's cache.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', event =>
  event.waitUntil(self.clients.claim()),
);

registerNotificationHandlers(self);
