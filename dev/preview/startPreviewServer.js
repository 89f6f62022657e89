const {mergeConfig} = require('@react-native/metro-config');
const Metro = require('metro');
const {createPageServer} = require('./createPageServer');
const previewConfig = require('./metro.config');

const HOST = '127.0.0.1';
const BUNDLE_PATH = '/preview.js';

async function buildBundle(previewUrl) {
  const response = await fetch(new URL(BUNDLE_PATH, previewUrl));
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`preview bundle failed with status ${response.status}: ${JSON.parse(body).message}`);
  }
}

/**
 * Starts Metro on `port` (0 selects a free one) and resolves once the bundle is built.
 * With `isDevelopment`, React's warnings are on and a page reload picks up edited files.
 */
async function startPreviewServer({port, apiUrl, isDevelopment}) {
  const metroBundlePath = `/dev/preview/browser/index.bundle?platform=web&dev=${isDevelopment}&minify=false`;
  const pageServer = createPageServer({apiUrl});
  pageServer.get(BUNDLE_PATH, (_request, response) => response.redirect(metroBundlePath));

  const config = mergeConfig(previewConfig, {reporter: {update: printBundlingError}, server: {port}});
  const {httpServer} = await Metro.runServer(config, {
    host: HOST,
    unstable_extraMiddleware: [pageServer],
    watch: isDevelopment,
  });
  const url = `http://${HOST}:${httpServer.address().port}`;

  function stopServer() {
    httpServer.close();
    httpServer.closeAllConnections();
  }

  try {
    await buildBundle(url);
  } catch (error) {
    stopServer();
    throw error;
  }
  return {url, stopServer};
}

function printBundlingError(event) {
  if (event.type === 'bundling_error') {
    console.error(event.error.message);
  }
}

module.exports = {startPreviewServer};
