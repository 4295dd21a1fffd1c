import { fileURLToPath } from 'node:url';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const projectDirectory = fileURLToPath(new URL('../..', import.meta.url));

export default defineConfig({
  plugins: [rnw({ jsxImportSource: 'nativewind', babel: { plugins: ['react-native-worklets/plugin'] } })],
  css: { postcss: { plugins: [tailwindcss(`${projectDirectory}/tailwind.config.js`)] } },
  clearScreen: false,
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
  build: { outDir: `${projectDirectory}/build/preview`, emptyOutDir: true, chunkSizeWarningLimit: 4000 },
});
