import {UUID_PATTERN} from '@facetwise/domain/schemas/apiRecords.js';
import {assertCompiler, assertMember} from '../services/permissions.js';

const ACCESS_LEVELS = ['public', 'account', 'member', 'compiler'];
const BEARER_HEADER = /^Bearer (\S+)$/i;
const UUID = new RegExp(UUID_PATTERN);

function assertAccessLevel({method, url, config}) {
  if (!ACCESS_LEVELS.includes(config?.access)) {
    throw new Error(
      `config.access of ${method} ${url} must be one of ${ACCESS_LEVELS}, received ${config?.access}`,
    );
  }
}

/**
 * Enforces the `config.access` that every route of `app` must declare, and sets `request.caller` to
 * `{userId, email, displayName, tokenHash, workspaceId, role}`. The checks run before the body is read.
 */
export function addAccessControl(app, services) {
  app.decorateRequest('caller', null);
  app.addHook('onRoute', assertAccessLevel);

  app.addHook('onRequest', async request => {
    const {access} = request.routeOptions.config;
    if (access === 'public') {
      return;
    }
    const {workspaceId} = request.params;
    request.caller = await services.auth.authenticateCaller({
      token: request.headers.authorization?.match(BEARER_HEADER)?.[1],
      workspaceId: UUID.test(workspaceId) ? workspaceId : null,
    });
    if (access === 'member') {
      assertMember(request.caller);
    } else if (access === 'compiler') {
      assertCompiler(request.caller);
    }
  });
}
