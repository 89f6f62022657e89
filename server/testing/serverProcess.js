import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';

const SERVER_ENTRY_PATH = fileURLToPath(new URL('../main.js', import.meta.url));
const LISTENING_MESSAGE = /Server listening at (http:[^"\s]+)/;

/**
 * Starts the production server as a child process on a free loopback port, and resolves once it listens. It
 * rejects with the process's output if it exits first. `stop(signal)` resolves to the exit code.
 */
export async function startServerProcess({databaseUrl, smtpUrl, environment, entryPath = SERVER_ENTRY_PATH}) {
  const child = spawn(process.execPath, [entryPath], {
    env: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'Facetwise <sign-in@facetwise.example>',
      AUTH_SECRET: 'test-auth-secret-of-at-least-32-characters',
      PORT: '0',
      ...environment,
    },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const outputLines = [];

  const url = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', line => {
        outputLines.push(line);
        if (LISTENING_MESSAGE.test(line)) {
          resolve(line.match(LISTENING_MESSAGE)[1]);
        }
      });
    }
    exitCode.then(code => reject(new Error(`server exited with code ${code}:\n${outputLines.join('\n')}`)));
  });

  return {
    url,
    outputLines,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}
