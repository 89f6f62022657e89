const SHUTDOWN_TIMEOUT_MS = 20000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** On SIGTERM or SIGINT, stops accepting connections and lets the requests in progress finish. */
export function closeOnSignals(app) {
  function abortShutdown() {
    app.log.error({timeoutMs: SHUTDOWN_TIMEOUT_MS}, 'shutdown timed out');
    process.exit(1);
  }

  async function closeApp(signal) {
    app.log.info({signal}, 'shutting down');
    setTimeout(abortShutdown, SHUTDOWN_TIMEOUT_MS).unref();
    // A keep-alive connection that is busy now would otherwise stay open after its response.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    await app.close();
  }

  process.on('SIGTERM', closeApp);
  process.on('SIGINT', closeApp);
}
