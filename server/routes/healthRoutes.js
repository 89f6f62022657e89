import {createObjectSchema} from '@facetwise/domain/schemas/fields.js';

export async function registerHealthRoutes(app, {services}) {
  app.get('/health', {
    config: {access: 'public'},
    schema: {
      summary: 'Check that the database answers',
      response: {200: createObjectSchema({status: {type: 'string', enum: ['ok']}})},
    },
    async handler() {
      await services.checkHealth();
      return {status: 'ok'};
    },
  });
}
