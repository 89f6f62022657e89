import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ErrorState} from '../../../components/feedback/ErrorState';
import {applyImport} from '../../../redux/thunks/applyImport';
import {TaskProgress} from '../tasks/TaskProgress';
import {useFileTask} from '../tasks/useFileTask';
import {ImportSuccess} from './ImportSuccess';

/** Shows `renderPreview(startImport)` until `startImport(plan)` is called, then the progress and the result. */
export function ImportFlow({renderPreview}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {progress, errorMessage, runTask} = useFileTask();
  const [startedPlan, setStartedPlan] = useState(null);

  function startImport(plan) {
    runTask(async reportProgress => {
      await reportProgress(0);
      setStartedPlan(plan);
      await dispatch(applyImport(plan.changes, reportProgress));
    }, 'importFailed');
  }

  if (progress) {
    return (
      <TaskProgress
        title={t('files.progress.importing')}
        message={t('files.progress.keepOpen')}
        progress={progress}
      />
    );
  }
  if (startedPlan === null) {
    return renderPreview(startImport);
  }
  return errorMessage ? (
    <ErrorState message={errorMessage} onRetry={() => setStartedPlan(null)} />
  ) : (
    <ImportSuccess plan={startedPlan} />
  );
}
