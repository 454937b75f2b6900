import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  // In a browser, the server is wherever the page came from.
  define: { 'process.env.SERVER_URL': 'location.origin' },
  resolve: {
    alias: [
      {
        find: /^moment-timezone$/,
        replacement: 'moment-timezone/builds/moment-timezone-with-data-10-year-range',
      },
    ],
  },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    assetsInlineLimit: 0,
  },
});
