import {isDraft} from '@facetwise/domain/evaluations.js';
import {getDefaultCsvFormat} from '@facetwise/domain/files/csvFormat.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {UserNameSheet} from '../../../components/sheets/UserNameSheet';
import {joinDetails} from '../../../components/text/joinDetails';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {usePlatform} from '../../../hooks/usePlatform';
import {selectPositionsById} from '../../../redux/selectors/positionSelectors';
import {selectSettings} from '../../../redux/selectors/settingsSelectors';
import {shareCsvExport, shareJsonExport} from '../../../redux/thunks/shareDataFiles';
import {useFileTask} from '../tasks/useFileTask';
import {ExportFormatSheet} from './ExportFormatSheet';

function findCommonValue(values) {
  return new Set(values).size === 1 ? values[0] : null;
}

/** `startExport({evaluations, positionIds})` asks for the format, and for a missing author name, then shares. */
export function useExport() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const {locale} = usePlatform();
  const {userName} = useSelector(selectSettings);
  const positions = useSelector(selectPositionsById);
  const {progress, errorMessage, runTask} = useFileTask();
  const [lastOptions, setLastOptions] = useState(() => ({
    fileFormat: 'csv',
    csvFormat: getDefaultCsvFormat(locale.getDecimalSeparator()),
    includesProfiles: true,
    includesAllPeople: false,
  }));

  function shareExport(
    {evaluations, positionIds},
    {fileFormat, csvFormat, includesProfiles, includesAllPeople},
  ) {
    const scope = [
      findCommonValue(positionIds.map(id => positions[id].title)),
      findCommonValue(evaluations.map(evaluation => evaluation.periodLabel)),
    ];
    const hasEvaluations = evaluations.length > 0;
    const omitsProfiles = fileFormat === 'csv' && hasEvaluations && !includesProfiles;
    const request = {
      evaluationIds: evaluations.map(({id}) => id),
      positionIds: omitsProfiles ? [] : positionIds,
      csvFormat,
      includesAllPeople,
      fileLabels: {
        evaluations: t('files.fileLabels.evaluations'),
        profiles: t('files.fileLabels.profiles'),
        scope,
      },
      subject: joinDetails(
        t(hasEvaluations ? 'files.export.evaluationsSubject' : 'files.export.profilesSubject'),
        ...scope,
      ),
    };
    const shareFiles = fileFormat === 'csv' ? shareCsvExport : shareJsonExport;
    runTask(reportProgress => dispatch(shareFiles(request, reportProgress)), 'shareFailed');
  }

  function confirmOptions(content, options) {
    setLastOptions(options);
    if (options.fileFormat === 'json' && userName === '') {
      openSheet(<UserNameSheet onSaved={() => shareExport(content, options)} />);
    } else {
      shareExport(content, options);
    }
  }

  function startExport(content) {
    openSheet(
      <ExportFormatSheet
        initialOptions={lastOptions}
        hasEvaluations={content.evaluations.length > 0}
        draftCount={content.evaluations.filter(isDraft).length}
        onShare={options => confirmOptions(content, options)}
      />,
    );
  }

  return {progress, errorMessage, startExport};
}
