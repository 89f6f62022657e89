import {FileError} from '@facetwise/domain/files/FileError.js';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../../hooks/useFormatters';

const PROGRESS_INTERVAL_MS = 100;

function waitForFrame() {
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve)));
}

/**
 * Runs one file operation at a time. `runTask(task, failureCode)` passes `task` a `reportProgress(fraction)` that
 * lets the screen draw; `fraction` is null while it is unknown. `progress` is `{fraction}` from the first report until
 * the task ends. `errorMessage` translates a FileError's code, or `failureCode` for any other error.
 */
export function useFileTask() {
  const {t} = useTranslation();
  const {formatCount} = useFormatters();
  const [progress, setProgress] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const isRunning = useRef(false);

  function translateError({code, details: {limit, rowNumber}}) {
    return t(`files.errors.${code}`, {rowNumber, limit: limit && formatCount(limit)});
  }

  async function runTask(task, failureCode) {
    let lastReportTime = 0;
    async function reportProgress(fraction) {
      if (Date.now() - lastReportTime >= PROGRESS_INTERVAL_MS) {
        setProgress({fraction});
        await waitForFrame();
        lastReportTime = Date.now();
      }
    }

    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setErrorMessage(null);
    try {
      await task(reportProgress);
    } catch (error) {
      setErrorMessage(error instanceof FileError ? translateError(error) : t(`files.errors.${failureCode}`));
    } finally {
      isRunning.current = false;
      setProgress(null);
    }
  }

  return {progress, errorMessage, runTask};
}
