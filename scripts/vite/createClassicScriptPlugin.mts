import type { Plugin } from 'vite';

/**
 * Builds the app as a classic script. Chromium compiles such a script in full when a service
 * worker caches it, whereas it compiles each function of a module at its first call.
 */
export function createClassicScriptPlugin(): Plugin {
  return {
    name: 'classic-script',
    apply: 'build',
    config: () => ({
      build: {
        cssCodeSplit: false,
        modulePreload: false,
        rolldownOptions: { output: { format: 'iife', strict: true } },
      },
    }),
    transformIndexHtml: html =>
      html.replace('<script type="module" crossorigin', '<script defer'),
  };
}
