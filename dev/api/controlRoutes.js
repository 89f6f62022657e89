import {allowNull, booleanSchema, createObjectSchema} from '@facetwise/domain/schemas/fields.js';

const MAX_DELAY_MS = 60000;

const faultsSchema = createObjectSchema(
  {},
  {isFailing: booleanSchema, delayMs: {type: 'integer', minimum: 0, maximum: MAX_DELAY_MS}},
);
const resetOptionsSchema = allowNull(createObjectSchema({}, {withSampleData: booleanSchema}));

/** The routes behind the preview's dev controls. */
export async function registerControlRoutes(app, {faults, sentEmails, resetData}) {
  app.get('/dev/faults', async () => faults);
  app.put('/dev/faults', {schema: {body: faultsSchema}}, async ({body}) => Object.assign(faults, body));
  app.get('/dev/emails', async () => ({emails: sentEmails}));

  app.post('/dev/reset', {schema: {body: resetOptionsSchema}}, async ({body}, reply) => {
    await resetData({...body});
    reply.code(204);
  });
}
