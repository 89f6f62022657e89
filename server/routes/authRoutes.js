import {accountSchema, emailSchema, stringSchema} from '@facetwise/domain/schemas/apiRecords.js';
import {SIGN_IN_CODE_LENGTH} from '@facetwise/domain/limits.js';
import {allowNull, createObjectSchema, createTextSchema} from '@facetwise/domain/schemas/fields.js';
import {NO_CONTENT_RESPONSE} from './routeSchemas.js';

const MAX_LANGUAGE_TAG_LENGTH = 35;

export async function registerAuthRoutes(app, {services}) {
  app.addHook('onRequest', request => services.auth.countClientRequest(request.ip));

  app.post('/auth/request-code', {
    config: {access: 'public'},
    schema: {
      summary: 'Email a sign-in code',
      body: createObjectSchema(
        {email: emailSchema},
        {language: allowNull(createTextSchema(MAX_LANGUAGE_TAG_LENGTH))},
      ),
      response: NO_CONTENT_RESPONSE,
    },
    async handler({body}, reply) {
      await services.auth.requestCode(body);
      reply.code(204);
    },
  });

  app.post('/auth/verify', {
    config: {access: 'public'},
    schema: {
      summary: 'Exchange a sign-in code for a session token',
      body: createObjectSchema({
        email: emailSchema,
        code: {type: 'string', pattern: `^[0-9]{${SIGN_IN_CODE_LENGTH}}$`},
      }),
      response: {200: createObjectSchema({token: stringSchema, account: accountSchema})},
    },
    handler: ({body}) => services.auth.verifyCode(body),
  });

  app.post('/auth/sign-out', {
    config: {access: 'account'},
    schema: {summary: 'Revoke the session token', response: NO_CONTENT_RESPONSE},
    async handler({caller}, reply) {
      await services.auth.revokeSession(caller);
      reply.code(204);
    },
  });
}
