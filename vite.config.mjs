import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

const apiAddress = process.env.HTTP_ADDRESS ?? '127.0.0.1:8080';
const inboxAddress = process.env.INBOX_ADDRESS ?? '127.0.0.1:8025';
const { port } = new URL(process.env.PUBLIC_URL ?? 'http://localhost:5173');

// React Native libraries publish their browser builds as `.web.*`, and JSX as `.js`.
const extensions = ['.tsx', '.ts', '.mjs', '.js', '.jsx']
  .map(extension => `.web${extension}`)
  .concat('.tsx', '.ts', '.mjs', '.js', '.jsx', '.json');
const moduleTypes = { '.js': 'jsx' };

function resolvePath(path) {
  return fileURLToPath(new URL(path, import.meta.url));
}

function createProxy(prefix, address) {
  return {
    target: `http://${address}`,
    ws: true,
    rewrite: path => path.slice(prefix.length),
  };
}

/** Runs the app's animated components through the worklets Babel plugin. */
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|worklets)/,
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      }),
  },
};

export default defineConfig(({ command }) => ({
  root: resolvePath('dev/preview'),
  cacheDir: resolvePath('.dev/vite'),
  clearScreen: false,
  plugins: [workletsPlugin],
  define: { global: 'globalThis', __DEV__: String(command === 'serve') },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  server: {
    port: Number(port),
    strictPort: true,
    proxy: {
      '/api/': createProxy('/api', apiAddress),
      '/inbox/': createProxy('/inbox', inboxAddress),
    },
  },
  preview: { port: Number(port) },
  build: {
    outDir: resolvePath(`artifacts/preview/${port}`),
    emptyOutDir: true,
    // Readable stack traces matter more than size in end-to-end tests.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
  },
}));
