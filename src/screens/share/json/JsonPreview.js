import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {InsightCard} from '../../../components/cards/InsightCard';
import {LoadingState} from '../../../components/feedback/LoadingState';
import {TopTabs} from '../../../components/headers/TopTabs';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {useFormatters} from '../../../hooks/useFormatters';
import {ImportFooter} from '../import/ImportFooter';
import {PersonMatchList} from '../import/PersonMatchList';
import {ReviewNotice} from '../import/ReviewNotice';
import {BackupAuthorChoice} from './BackupAuthorChoice';
import {ChangeSummary} from './ChangeSummary';
import {ProfileConflictList} from './ProfileConflictList';
import {useJsonPlan} from './useJsonPlan';

export function JsonPreview({file, onImport}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const {plan, isStale, choices, updateChoices, isAuthorUncertain} = useJsonPlan(file);
  const [tab, setTab] = useState('summary');

  if (plan === null) {
    return <LoadingState message={t('files.progress.comparing')} />;
  }

  const {profileConflicts, uncertainMatches} = plan;
  const tabs = [
    {value: 'summary', label: t('files.json.summaryTab')},
    profileConflicts.length > 0 && {value: 'profiles', label: t('files.conflicts.tab')},
    uncertainMatches.length > 0 && {value: 'matches', label: t('files.matches.tab')},
  ].filter(Boolean);

  function getDisabledReason() {
    if (isAuthorUncertain && choices.isFromColleague === null) {
      return t('files.json.author.hint');
    }
    return Object.values(plan.changeCounts).some(count => count > 0) ? null : t('files.import.nothingNew');
  }

  function chooseProfile(positionId, usesFileProfile) {
    updateChoices({fileProfileChoices: {...choices.fileProfileChoices, [positionId]: usesFileProfile}});
  }

  function chooseMatch(personId, isSamePerson) {
    updateChoices({samePersonChoices: {...choices.samePersonChoices, [personId]: isSamePerson}});
  }

  return (
    <>
      {(tabs.length > 1 || tab !== 'summary') && <TopTabs tabs={tabs} value={tab} onChange={setTab} />}
      {tab === 'summary' && (
        <ScreenScrollView>
          <InsightCard
            icon="file-account-outline"
            accent="purple"
            title={t(`files.json.${file.fileType}.${file.authorName === '' ? 'unnamed' : 'named'}`, {
              name: file.authorName,
            })}
            description={t('files.json.createdAt', {date: formatDateTime(file.createdAt)})}
          />
          {isAuthorUncertain && (
            <BackupAuthorChoice
              isFromColleague={choices.isFromColleague}
              onChange={isFromColleague => updateChoices({isFromColleague})}
            />
          )}
          <ReviewNotice
            messageKey="files.conflicts.notice"
            count={profileConflicts.length}
            onReview={() => setTab('profiles')}
          />
          <ReviewNotice
            messageKey="files.matches.notice"
            count={uncertainMatches.length}
            onReview={() => setTab('matches')}
          />
          <ChangeSummary plan={plan} />
        </ScreenScrollView>
      )}
      {tab === 'profiles' && <ProfileConflictList plan={plan} onChange={chooseProfile} />}
      {tab === 'matches' && <PersonMatchList matches={uncertainMatches} onChange={chooseMatch} />}
      <ImportFooter
        plan={plan}
        isStale={isStale}
        label={t(plan.isRestore ? 'files.json.restore' : 'files.import.start')}
        disabledReason={getDisabledReason()}
        onImport={onImport}
      />
    </>
  );
}
