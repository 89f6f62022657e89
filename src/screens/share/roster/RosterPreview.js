import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {LoadingState} from '../../../components/feedback/LoadingState';
import {TopTabs} from '../../../components/headers/TopTabs';
import {ImportFooter} from '../import/ImportFooter';
import {PersonMatchList} from '../import/PersonMatchList';
import {ReviewNotice} from '../import/ReviewNotice';
import {useCountText} from '../useCountText';
import {ColumnMappingForm} from './ColumnMappingForm';
import {RosterOptions} from './RosterOptions';
import {RosterRowList} from './RosterRowList';
import {useRosterPlan} from './useRosterPlan';

export function RosterPreview({table, sheetChooser, onImport}) {
  const {t} = useTranslation();
  const getCountText = useCountText();
  const {plan, isStale, choices, updateChoices} = useRosterPlan(table);
  const [chosenTab, setChosenTab] = useState('people');

  if (plan === null) {
    return <LoadingState message={t('files.progress.comparing')} />;
  }

  const {changes, uncertainMatches} = plan;
  const [unresolvedField] = plan.roster.unresolvedFields;
  const tab = unresolvedField ? 'columns' : chosenTab;
  const tabs = [
    {value: 'people', label: t('roster.tabs.people')},
    {value: 'columns', label: t('roster.tabs.columns')},
    uncertainMatches.length > 0 && {value: 'matches', label: t('files.matches.tab')},
  ].filter(Boolean);
  const formProps = {plan, choices, sheetChooser, onChange: updateChoices};

  function getDisabledReason() {
    if (unresolvedField) {
      return t('roster.hints.chooseColumn', {field: t(`roster.fields.${unresolvedField}`)});
    }
    if (plan.rows.some(row => row.outcome === 'unassigned')) {
      return t('roster.hints.choosePosition');
    }
    return changes.people.length > 0 ? null : t('files.import.nothingNew');
  }

  function chooseMatch(personId, isSamePerson) {
    updateChoices({samePersonChoices: {...choices.samePersonChoices, [personId]: isSamePerson}});
  }

  const disabledReason = getDisabledReason();
  return (
    <>
      {!unresolvedField && <TopTabs tabs={tabs} value={tab} onChange={setChosenTab} />}
      {tab === 'people' && (
        <RosterRowList plan={plan}>
          <RosterOptions {...formProps} />
          <ReviewNotice
            messageKey="files.matches.notice"
            count={uncertainMatches.length}
            onReview={() => setChosenTab('matches')}
          />
        </RosterRowList>
      )}
      {tab === 'columns' && <ColumnMappingForm {...formProps} isHeaderCertain={table.isHeaderCertain} />}
      {tab === 'matches' && <PersonMatchList matches={uncertainMatches} onChange={chooseMatch} />}
      <ImportFooter
        plan={plan}
        isStale={isStale}
        label={
          disabledReason
            ? t('files.import.start')
            : getCountText('roster.importPeople', changes.people.length)
        }
        disabledReason={disabledReason}
        onImport={onImport}
      />
    </>
  );
}
