import axios from 'axios';
import {useCallback, useEffect, useState} from 'react';

const POLL_INTERVAL_MS = 2000;

async function fetchStatus(apiUrl) {
  const [faults, emails] = await Promise.all([
    axios.get(`${apiUrl}/dev/faults`),
    axios.get(`${apiUrl}/dev/emails`),
  ]);
  return {faults: faults.data, emails: emails.data.emails};
}

/** Polls the control routes of the dev API. `status` is null until they answer. */
export function useDevApi(apiUrl) {
  const [status, setStatus] = useState(null);
  const refreshStatus = useCallback(
    () => fetchStatus(apiUrl).then(setStatus, () => setStatus(null)),
    [apiUrl],
  );

  useEffect(() => {
    refreshStatus();
    const intervalId = setInterval(refreshStatus, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [refreshStatus]);

  async function updateFaults(changes) {
    const faults = {...status.faults, ...changes};
    setStatus({...status, faults});
    await axios.put(`${apiUrl}/dev/faults`, faults);
  }

  async function resetApi({withSampleData}) {
    await axios.post(`${apiUrl}/dev/reset`, {withSampleData});
    await refreshStatus();
  }

  return {status, updateFaults, resetApi};
}
