import esbuild from 'esbuild';
import express from 'express';
import { PORT_OFFSET, getPort } from '../addresses.js';
import { startHttpServer } from '../httpServer.js';
import { resolveProjectPath } from '../paths.js';

const createBundler = isProduction =>
  esbuild.context({
    entryPoints: [resolveProjectPath('dev/browser.js')],
    bundle: true,
    write: false,
    minify: isProduction,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    mainFields: ['browser', 'module', 'main'],
    // The libraries ship their own .web.js files.
    resolveExtensions: ['.web.js', '.js', '.jsx', '.json'],
    loader: { '.js': 'jsx', '.png': 'dataurl' },
    define: {
      __DEV__: String(!isProduction),
      global: 'globalThis',
      'process.env.NODE_ENV': JSON.stringify(
        isProduction ? 'production' : 'development',
      ),
      'process.env.CURBCARD_PORT_OFFSET': String(PORT_OFFSET),
    },
  });

/** Serves the app to a browser. A development bundle is rebuilt on each page load. */
export const startPreview = async ({ isProduction }) => {
  const bundler = await createBundler(isProduction);
  const firstBuild = await bundler.rebuild();

  const app = express();
  app.get('/app.js', async (request, response) => {
    const { outputFiles } = isProduction ? firstBuild : await bundler.rebuild();
    response.type('js').send(outputFiles[0].text);
  });
  app.use('/assets', express.static(resolveProjectPath('src/assets')));
  app.use(express.static(resolveProjectPath('dev/preview')));

  const server = await startHttpServer(app, getPort('app'));
  return { stop: () => Promise.all([server.stop(), bundler.dispose()]) };
};
