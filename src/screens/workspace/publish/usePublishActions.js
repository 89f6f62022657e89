import {isLive, isProfiled} from '@facetwise/domain/records.js';
import {createWithdrawalItems} from '@facetwise/domain/standards/publishing.js';
import {STANDARD_COLLECTION_NAMES} from '@facetwise/domain/standards/standardItems.js';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {showToast} from '../../../components/feedback/showToast';
import {ConfirmationSheet} from '../../../components/sheets/ConfirmationSheet';
import {joinDetails} from '../../../components/text/joinDetails';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {selectPublishableRecords} from '../../../redux/selectors/standardsSelectors';
import {publishStandards, withdrawStandard} from '../../../redux/thunks/standardsThunks';

/** Returns the `summary` of what `draft` would publish, and the functions that confirm and send a request. */
export function usePublishActions(draft, runRequest) {
  const {t} = useTranslation();
  const store = useStore();
  const openSheet = useOpenSheet();
  const {items, chosenIds, newPeriodLabel} = draft;

  const countTexts = STANDARD_COLLECTION_NAMES.map(
    name => items[name].length > 0 && t(`sync.counts.${name}`, {count: items[name].length}),
  );
  const summary = joinDetails(...countTexts, newPeriodLabel);

  function handlePublished() {
    draft.clearDraft();
    showToast(t('sync.publish.done'));
  }

  function confirmPublish() {
    const unprofiledCount = items.positions.filter(
      position => isLive(position) && !isProfiled(position),
    ).length;
    const paragraphs = [
      summary,
      t('sync.publish.confirmMessage'),
      unprofiledCount > 0 && t('sync.publish.unprofiled', {count: unprofiledCount}),
    ];
    openSheet(
      <ConfirmationSheet
        icon="cloud-upload-outline"
        accent="blue"
        title={t('sync.publish.confirmTitle')}
        message={paragraphs.filter(Boolean).join('\n')}
        confirmLabel={t('sync.publish.confirmAction')}
        onConfirm={() =>
          runRequest(publishStandards({...chosenIds, currentPeriodLabel: newPeriodLabel}), handlePublished)
        }
      />,
    );
  }

  function confirmWithdrawal(collectionName, {id, title, name = title}) {
    const {positions, people} = createWithdrawalItems(
      selectPublishableRecords(store.getState()),
      collectionName,
      id,
    );
    const includesPeople = positions.length > 0 && people.length > 0;
    openSheet(
      <ConfirmationSheet
        icon="cloud-off-outline"
        title={t('sync.withdraw.confirmTitle', {name})}
        message={
          includesPeople
            ? t('sync.withdraw.messageWithPeople', {count: people.length})
            : t('sync.withdraw.message')
        }
        confirmLabel={t('sync.withdraw.action')}
        isDestructive
        onConfirm={() =>
          runRequest(withdrawStandard({collectionName, id}), () => showToast(t('sync.withdraw.done')))
        }
      />,
    );
  }

  return {summary, confirmPublish, confirmWithdrawal};
}
