import {transformAsync} from '@babel/core';
import {defineConfig, transformWithOxc} from 'vite';

// Dependencies ship their browser implementations in .web.js files.
const EXTENSIONS = ['.web.js', '.web.mjs', '.js', '.mjs', '.json'];
const MODULE_TYPES = {'.js': 'jsx'};
const WORKLET_IMPORT_PATTERN = /from 'react-native-(reanimated|gesture-handler|worklets)'/;

const compileWorklets = async (source, filename) => {
  const {code} = await transformAsync(source, {
    filename,
    cwd: import.meta.dirname,
    configFile: false,
    retainLines: true,
    parserOpts: {plugins: ['jsx']},
    plugins: ['react-native-worklets/plugin'],
  });
  return code;
};

/** Compiles the JSX and the worklets in the app's own .js files, as Metro's Babel preset does for the phone. */
const appSourcePlugin = {
  name: 'app-source',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\/mobile\/.*\.js$/, exclude: /node_modules/}},
    async handler(source, filename) {
      const code = WORKLET_IMPORT_PATTERN.test(source) ? await compileWorklets(source, filename) : source;
      return transformWithOxc(code, filename, {lang: 'jsx', jsx: {runtime: 'automatic'}});
    },
  },
};

export default defineConfig(({mode}) => ({
  plugins: [appSourcePlugin],
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {resolve: {extensions: EXTENSIONS}, moduleTypes: MODULE_TYPES},
  },
  build: {
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: {moduleTypes: MODULE_TYPES, checks: {moduleLevelDirective: false}},
  },
}));
