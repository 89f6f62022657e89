import {startServerProcess} from './serverProcess.js';
import {startSmtpListener} from './smtpListener.js';
import {createHttpTransport, createTestClient} from './testClient.js';
import {createTestDatabase} from './testDatabase.js';

/**
 * Starts `instanceCount` production servers at the same time, on one new database and one SMTP listener. `url`
 * and `client` address the first instance.
 */
export async function startProductionStack({instanceCount = 1, environment} = {}) {
  const database = await createTestDatabase();
  const smtpListener = await startSmtpListener();
  const {sentEmails} = smtpListener;
  const servers = [];

  async function startInstance() {
    const server = await startServerProcess({
      databaseUrl: database.url,
      smtpUrl: smtpListener.url,
      environment,
    });
    servers.push({
      ...server,
      client: createTestClient({transport: createHttpTransport(server.url), sentEmails}),
    });
  }

  async function stopStack() {
    await Promise.all(servers.map(server => server.stop()));
    await smtpListener.close();
    await database.drop();
  }

  const outcomes = await Promise.allSettled(Array.from({length: instanceCount}, startInstance));
  const failure = outcomes.find(({status}) => status === 'rejected');
  if (failure) {
    await stopStack();
    throw failure.reason;
  }
  const [{url, client}] = servers;
  return {url, client, sentEmails, servers, database, smtpListener, stop: stopStack};
}
