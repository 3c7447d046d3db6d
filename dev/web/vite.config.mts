import { defineConfig, mergeConfig } from 'vite';
import { getPorts } from '../../scripts/getPorts.mts';
import { createViteConfig } from '../../scripts/vite/createViteConfig.mts';

const ports = getPorts(Number(process.env.PORT_OFFSET ?? 0));
const listenOptions = { host: '127.0.0.1', port: ports.web, strictPort: true };

export default defineConfig(
  mergeConfig(
    createViteConfig({
      root: 'dev/web',
      outputDirectory: 'out/dev-web',
      apiUrl: `http://localhost:${ports.api}`,
    }),
    {
      server: listenOptions,
      preview: listenOptions,
    },
  ),
);
