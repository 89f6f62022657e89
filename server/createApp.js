import {BYTES_PER_MEGABYTE} from '@facetwise/domain/limits.js';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import {RequestLogController} from './logging.js';
import {addAccessControl} from './routes/accessControl.js';
import {registerAccountRoutes} from './routes/accountRoutes.js';
import {registerAuthRoutes} from './routes/authRoutes.js';
import {handleError, handleUnknownRoute} from './routes/errorHandlers.js';
import {registerEvaluationRoutes} from './routes/evaluationRoutes.js';
import {registerHealthRoutes} from './routes/healthRoutes.js';
import {registerMemberRoutes} from './routes/memberRoutes.js';
import {registerReportRoutes} from './routes/reportRoutes.js';
import {addBodyParser, parseQueryString} from './routes/requestParsing.js';
import {compileValidator, formatValidationError} from './routes/requestValidation.js';
import {registerStandardsRoutes} from './routes/standardsRoutes.js';
import {registerWorkspaceRoutes} from './routes/workspaceRoutes.js';
import {createServices} from './services/createServices.js';

const REQUEST_TIMEOUT_MS = 120000;

// The API serves no page, so its content security policy allows nothing.
const HELMET_OPTIONS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {'default-src': ["'none'"], 'frame-ancestors': ["'none'"]},
  },
};

const ROUTE_PLUGINS = [
  registerHealthRoutes,
  registerAuthRoutes,
  registerAccountRoutes,
  registerWorkspaceRoutes,
  registerMemberRoutes,
  registerStandardsRoutes,
  registerEvaluationRoutes,
  registerReportRoutes,
];

function disableCaching(_request, reply, done) {
  reply.header('cache-control', 'no-store');
  done();
}

/**
 * Returns the Fastify instance of the API, not yet listening. `logger` and `trustProxy` are Fastify's options,
 * `extendApp(app)` adds plugins and hooks ahead of the routes, and the rest goes to createServices.
 */
export function createApp({logger = false, trustProxy = false, extendApp, ...dependencies}) {
  const services = createServices(dependencies);
  const app = Fastify({
    logger,
    trustProxy,
    bodyLimit: BYTES_PER_MEGABYTE,
    requestTimeout: REQUEST_TIMEOUT_MS,
    logController: new RequestLogController(),
    // Fastify's own 503 during shutdown has a different error shape, so those requests are served instead.
    return503OnClosing: false,
    frameworkErrors: handleError,
    schemaErrorFormatter: formatValidationError,
    routerOptions: {querystringParser: parseQueryString},
  });

  app.setValidatorCompiler(compileValidator);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.addHook('onRequest', disableCaching);
  addBodyParser(app);

  app.register(helmet, HELMET_OPTIONS);
  extendApp?.(app);
  app.register(async api => {
    addAccessControl(api, services);
    ROUTE_PLUGINS.forEach(plugin => api.register(plugin, {services}));
  });
  return app;
}
