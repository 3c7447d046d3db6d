import type { InMemoryServer } from './InMemoryServer';

export function addDeviceRoutes(server: InMemoryServer): void {
  server.addRoute('GET', '/push/config', () => ({
    status: 200,
    body: { vapidPublicKey: 'vapid-public-key', apnsAvailable: true },
  }));
  server.addRoute('PUT', '/devices/:deviceId', () => ({ status: 204 }));
  server.addRoute('PUT', '/devices/:deviceId/activity-token', () => ({
    status: 204,
  }));
}
