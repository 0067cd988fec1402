import react from '@vitejs/plugin-react';
import { defineConfig, type ProxyOptions } from 'vite';

import { DEV_PORTS, getLoopbackUrl } from '../dev-ports.mts';

/** Libraries ship their browser implementations as `.web.js` files beside the native ones. */
const EXTENSIONS = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

function createProxy(prefix: string, target: string): Record<string, ProxyOptions> {
  return { [`${prefix}/`]: { target, rewrite: path => path.slice(prefix.length) } };
}

export default defineConfig(({ mode }) => ({
  plugins: [react()],
  // React Native libraries expect the two globals that Metro defines.
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: { '.js': 'jsx' } },
  },
  build: {
    outDir: 'build',
    chunkSizeWarningLimit: 3000,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
  server: {
    host: '127.0.0.1',
    port: DEV_PORTS.preview.port,
    strictPort: true,
    proxy: {
      ...createProxy('/api', getLoopbackUrl(DEV_PORTS.api)),
      ...createProxy('/stripe-simulator', getLoopbackUrl(DEV_PORTS.stripeSimulator)),
    },
  },
  preview: { port: DEV_PORTS.preview.port },
}));
