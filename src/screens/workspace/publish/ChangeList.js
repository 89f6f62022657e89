import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {LinkButton} from '../../../components/buttons/LinkButton';
import {Chip} from '../../../components/chips/Chip';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {Column} from '../../../components/layout/Column';
import {CardList} from '../../../components/lists/CardList';
import {ConfirmationSheet} from '../../../components/sheets/ConfirmationSheet';
import {Caption} from '../../../components/text/Caption';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {selectUnpublishedChanges} from '../../../redux/selectors/standardsSelectors';
import {discardChanges} from '../../../redux/thunks/standardsThunks';
import {createRecordItems, RecordRow} from '../RecordRow';

/** The compiler's edits to standards that the server does not have yet. */
export function ChangeList() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const items = createRecordItems(useSelector(selectUnpublishedChanges));

  function confirmDiscard() {
    openSheet(
      <ConfirmationSheet
        icon="undo-variant"
        title={t('sync.discard.confirmTitle', {count: items.length})}
        message={t('sync.discard.message')}
        confirmLabel={t('sync.discard.action')}
        isDestructive
        onConfirm={() => dispatch(discardChanges())}
      />,
    );
  }

  function renderChange({collectionName, record}) {
    const chip = record.deleted ? (
      <Chip tone="error" label={t('sync.publish.deleted')} />
    ) : (
      <Chip tone="yellow" label={t('sync.publish.edited')} />
    );
    return <RecordRow collectionName={collectionName} record={record} chip={chip} />;
  }

  if (items.length === 0) {
    return (
      <EmptyState
        illustration="success"
        title={t('sync.publish.noChangesTitle')}
        message={t('sync.publish.noChangesMessage')}
      />
    );
  }
  return (
    <CardList
      data={items}
      renderRow={renderChange}
      ListHeaderComponent={
        <Column gap="sm">
          <SectionHeader
            title={t('sync.publish.notPublished')}
            action={<LinkButton label={t('sync.discard.title')} color="errorText" onPress={confirmDiscard} />}
          />
          <Caption>{t('sync.publish.changesMessage')}</Caption>
        </Column>
      }
    />
  );
}
