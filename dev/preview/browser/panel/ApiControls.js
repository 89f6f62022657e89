import {TEST_LOGINS} from '../../../api/testLogins';
import {useDevApi} from './useDevApi';

const MAX_SHOWN_EMAIL_COUNT = 5;
const DELAY_OPTIONS = [
  {delayMs: 0, label: 'None'},
  {delayMs: 2000, label: '2 s'},
  {delayMs: 20_000, label: '20 s (timeout)'},
];

function TestLogins() {
  return (
    <section>
      <h2>Test logins</h2>
      {Object.entries(TEST_LOGINS).map(([role, {email, code}]) => (
        <p key={email}>
          {email}
          <small>
            Code {code} · {role}
          </small>
        </p>
      ))}
    </section>
  );
}

function SentEmails({emails}) {
  const latestEmails = emails.slice(-MAX_SHOWN_EMAIL_COUNT).reverse();
  return (
    <section>
      <h2>Sent emails</h2>
      {latestEmails.length === 0 && <small>Sign-in codes for any address appear here.</small>}
      {latestEmails.map(({to, subject, sentAt}) => (
        <p key={`${to} ${sentAt}`}>
          {subject}
          <small>
            {to} · {new Date(sentAt).toLocaleTimeString()}
          </small>
        </p>
      ))}
    </section>
  );
}

export function ApiControls({apiUrl}) {
  const {status, updateFaults, resetApi} = useDevApi(apiUrl);
  if (!status) {
    return (
      <section>
        <h2>API</h2>
        <small>Waiting for the dev API at {apiUrl}</small>
      </section>
    );
  }
  return (
    <>
      <section aria-label="API">
        <h2>API</h2>
        <label>
          Fail requests
          <input
            type="checkbox"
            checked={status.faults.isFailing}
            onChange={event => updateFaults({isFailing: event.target.checked})}
          />
        </label>
        <label>
          Delay
          <select
            value={status.faults.delayMs}
            onChange={event => updateFaults({delayMs: Number(event.target.value)})}
          >
            {DELAY_OPTIONS.map(({delayMs, label}) => (
              <option key={delayMs} value={delayMs}>
                {label}
              </option>
            ))}
          </select>
        </label>
        <div className="row">
          <button onClick={() => resetApi({withSampleData: true})}>Load sample workspace</button>
          <button onClick={() => resetApi({withSampleData: false})}>Reset</button>
        </div>
      </section>
      <TestLogins />
      <SentEmails emails={status.emails} />
    </>
  );
}
