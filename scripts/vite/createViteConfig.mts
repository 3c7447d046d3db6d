import react from '@vitejs/plugin-react';
import path from 'node:path';
import type { UserConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { createClassicScriptPlugin } from './createClassicScriptPlugin.mts';
import { createSecurityPolicyPlugin } from './createSecurityPolicyPlugin.mts';
import { createWorkletsPlugin } from './createWorkletsPlugin.mts';

// The `.web` extensions select the browser builds of libraries; the app has no such file.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.jsx',
  '.web.js',
  '.tsx',
  '.ts',
  '.jsx',
  '.mjs',
  '.js',
  '.json',
];
// react-native-toast-message and react-native-modal publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

type Options = { root: string; outputDirectory: string; apiUrl: string };

/** `root` and `outputDirectory` are relative to the project directory. */
export function createViteConfig({
  root,
  outputDirectory,
  apiUrl,
}: Options): UserConfig {
  return {
    root,
    envDir: path.resolve('.'),
    publicDir: path.resolve('web/public'),
    plugins: [
      react(),
      createWorkletsPlugin(),
      createClassicScriptPlugin(),
      createSecurityPolicyPlugin(apiUrl),
      VitePWA({
        strategies: 'injectManifest',
        srcDir: path.resolve('web/serviceWorker'),
        filename: 'serviceWorker.ts',
        manifest: false,
        injectRegister: 'script-defer',
        injectManifest: {
          globPatterns: ['**/*.{css,html,js,png,ttf}'],
          maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
          rollupFormat: 'iife',
        },
        devOptions: { enabled: true, type: 'module' },
      }),
    ],
    define: {
      __DEV__: JSON.stringify(process.env.NODE_ENV !== 'production'),
      global: 'globalThis',
      'import.meta.env.VITE_API_URL': JSON.stringify(apiUrl),
    },
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [createWorkletsPlugin()],
        moduleTypes,
        resolve: { extensions },
      },
    },
    build: {
      outDir: path.resolve(outputDirectory),
      emptyOutDir: true,
      chunkSizeWarningLimit: 4096,
      rolldownOptions: { moduleTypes },
    },
  };
}
