import { defineConfig } from 'vite';
import babel from 'vite-plugin-babel';

const { API_URL = 'http://127.0.0.1:8080', PREVIEW_PORT = '5173' } = process.env;

// Libraries publish their own browser implementations as .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' };

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  appType: 'mpa',
  clearScreen: false,
  plugins: [
    babel({
      exclude: /node_modules/,
      babelConfig: {
        configFile: false,
        sourceMaps: true,
        plugins: [
          ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
          'react-native-worklets/plugin',
        ],
      },
    }),
  ],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: { moduleTypes, resolve: { extensions } },
  },
  build: {
    outDir: 'build',
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: [`${import.meta.dirname}/index.html`, `${import.meta.dirname}/app.html`],
      moduleTypes,
      checks: { moduleLevelDirective: false },
    },
  },
  server: {
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: {
      '/api/': { target: API_URL, ws: true, rewrite: path => path.replace('/api', '') },
    },
  },
}));
