import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Vite does not run Babel, and Reanimated's hooks never update without the worklets transform. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: [
          /^(?!.*node_modules).*\/src\/.*\.tsx?$/,
          /node_modules\/react-native-(reanimated|gesture-handler|keyboard-controller)\/.*\.js$/,
        ],
        code: /useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
