const {startPreviewServer} = require('../../dev/preview/startPreviewServer');

// Chromium refuses this port without connecting, so a phone opened with no apiUrl reaches no server.
const UNREACHABLE_API_URL = 'http://127.0.0.1:1';

/** Playwright's global setup. Builds the preview once, unless PREVIEW_URL names a running one. */
async function setUpPreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const {url, stopServer} = await startPreviewServer({
    port: 0,
    apiUrl: UNREACHABLE_API_URL,
    isDevelopment: false,
  });
  process.env.PREVIEW_URL = url;
  return stopServer;
}

module.exports = setUpPreview;
