import {MAX_PERIOD_LABEL_LENGTH} from '@facetwise/domain/limits.js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Chip} from '../../../components/chips/Chip';
import {createNameFieldSchema} from '../../../components/inputs/fieldSchemas';
import {RowGroup} from '../../../components/lists/RowGroup';
import {TextPromptSheet} from '../../../components/sheets/TextPromptSheet';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {selectWorkspace} from '../../../redux/selectors/connectionSelectors';
import {selectCurrentPeriodLabel} from '../../../redux/selectors/evaluationSelectors';
import {ActionRow} from '../ActionRow';

/** Edits the period that new evaluations default to on every phone. */
export function PeriodRow({newPeriodLabel, onChange}) {
  const {t} = useTranslation();
  const openSheet = useOpenSheet();
  const {currentPeriodLabel} = useSelector(selectWorkspace);
  const defaultPeriodLabel = useSelector(selectCurrentPeriodLabel);

  function promptPeriodLabel() {
    openSheet(
      <TextPromptSheet
        title={t('sync.currentPeriod')}
        label={t('common.period')}
        hint={t('sync.publish.periodHint')}
        initialValue={newPeriodLabel ?? defaultPeriodLabel}
        schema={createNameFieldSchema(t, MAX_PERIOD_LABEL_LENGTH).required(t('sync.publish.periodRequired'))}
        submitLabel={t('common.done')}
        onSubmit={onChange}
      />,
    );
  }

  return (
    <RowGroup>
      <ActionRow
        icon="calendar-outline"
        title={t('sync.currentPeriod')}
        subtitle={newPeriodLabel ?? currentPeriodLabel ?? t('sync.publish.noPeriod')}
        chip={newPeriodLabel && <Chip tone="yellow" label={t('sync.publish.edited')} />}
        onPress={promptPeriodLabel}
      />
    </RowGroup>
  );
}
