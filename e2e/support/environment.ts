import which from 'which';
import { getPorts } from '../../scripts/getPorts.mts';

/** Keeps the test stack off the ports of a running `npm run dev`. */
export const PORT_OFFSET = 10_000 + Number(process.env.PORT_OFFSET ?? 0);

const ports = getPorts(PORT_OFFSET);

export const API_URL = `http://localhost:${ports.api}`;
export const WEB_URL = `http://localhost:${ports.web}`;
export const MAILBOX_URL = `http://localhost:${ports.mailbox}`;
export const INBOUND_SMTP_PORT = ports.inboundSmtp;

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const WIDE_VIEWPORT = { width: 1280, height: 800 };

/** Undefined selects the browser that `npx playwright install chromium` downloads. */
export const CHROMIUM_PATH =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium', { nothrow: true }) ??
  undefined;
