import { defineConfig, loadEnv } from 'vite';
import { createViteConfig } from './scripts/vite/createViteConfig.mts';

export default defineConfig(({ mode }) => {
  const apiUrl = loadEnv(mode, import.meta.dirname).VITE_API_URL;
  if (!apiUrl) {
    throw new Error('VITE_API_URL must be set to the origin of the API');
  }
  return createViteConfig({ root: 'web', outputDirectory: 'out/web', apiUrl });
});
