import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  // The app's `.env` at the repository root also holds the website's settings.
  envDir: '..',
  envPrefix: 'EXPO_PUBLIC_',
  build: { outDir: '../build/website', emptyOutDir: true, sourcemap: true },
});
