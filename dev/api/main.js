import cors from '@fastify/cors';
import {createDevApi} from './createDevApi.js';
import {createMemoryStorage} from './memoryStorage.js';
import {createPostgresStorage} from './postgresStorage.js';
import {SAMPLE_WORKSPACE} from './sampleWorkspace/seedSampleWorkspace.js';
import {TEST_LOGINS} from './testLogins.js';

const {DATABASE_URL, PORT = '3000', PREVIEW_PORT = '8090'} = process.env;

const CORS_OPTIONS = {
  origin: [`http://127.0.0.1:${PREVIEW_PORT}`, `http://localhost:${PREVIEW_PORT}`],
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['retry-after'],
};

async function main() {
  const storage = DATABASE_URL ? await createPostgresStorage(DATABASE_URL) : createMemoryStorage();
  const {app, mailer} = await createDevApi({
    storage,
    withSampleData: true,
    logger: {level: 'error'},
    extendApp: instance => instance.register(cors, CORS_OPTIONS),
  });
  mailer.events.on('email', ({to, subject}) => console.log(`Email to ${to}: ${subject}`));

  const url = await app.listen({host: '127.0.0.1', port: Number(PORT)});
  console.log(`Dev API: ${url} (${storage.description})`);
  for (const [role, {email, code, token}] of Object.entries(TEST_LOGINS)) {
    console.log(`Test login (${role}): ${email}, code ${code}, token ${token}`);
  }
  console.log(`Sample workspace: ${SAMPLE_WORKSPACE.name}, join code ${SAMPLE_WORKSPACE.code}`);
}

main();
