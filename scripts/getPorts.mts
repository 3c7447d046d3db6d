export type Ports = Record<'api' | 'web' | 'inboundSmtp' | 'mailbox', number>;

/** `server/dev` adds the same offset to the same base ports, so several stacks can run at once. */
export function getPorts(offset: number): Ports {
  return {
    api: 8000 + offset,
    web: 5173 + offset,
    inboundSmtp: 2525 + offset,
    mailbox: 8025 + offset,
  };
}
