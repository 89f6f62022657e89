import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../../components/buttons/Button';
import {TopTabs} from '../../../components/headers/TopTabs';
import {Footer} from '../../../components/layout/Footer';
import {Screen} from '../../../components/layout/Screen';
import {QueueBanner} from '../../../components/workspace/QueueBanner';
import {RequestBanner} from '../../../components/workspace/RequestBanner';
import {useRequest} from '../../../hooks/useRequest';
import {useUnsavedChangesGuard} from '../../../hooks/useUnsavedChangesGuard';
import {selectWorkspace} from '../../../redux/selectors/connectionSelectors';
import {selectUnpublishedChangeCount} from '../../../redux/selectors/standardsSelectors';
import {WorkspaceGuard} from '../WorkspaceGuard';
import {ChangeList} from './ChangeList';
import {PublishRecordList} from './PublishRecordList';
import {usePublishActions} from './usePublishActions';
import {usePublishDraft} from './usePublishDraft';

function PublishStandards() {
  const {t} = useTranslation();
  const workspace = useSelector(selectWorkspace);
  const changeCount = useSelector(selectUnpublishedChangeCount);
  const [tab, setTab] = useState(changeCount > 0 ? 'changes' : 'positions');
  const request = useRequest();
  const draft = usePublishDraft();
  const {summary, confirmPublish, confirmWithdrawal} = usePublishActions(draft, request.runRequest);
  useUnsavedChangesGuard(draft.hasChoices);

  const tabs = [
    {value: 'positions', label: t('sync.collections.positions')},
    {value: 'people', label: t('sync.collections.people')},
    {
      value: 'changes',
      label: changeCount > 0 ? `${t('sync.publish.changes')} (${changeCount})` : t('sync.publish.changes'),
    },
  ];
  // The phone validates every field, so the server's 400 means that an item refers to a withdrawn one.
  const errorMessage = request.errorCode === 'invalid_input' ? t('sync.publish.outOfDate') : null;

  return (
    <Screen
      title={t('sync.publish.title')}
      subtitle={workspace.name}
      headerContent={
        <>
          <TopTabs tabs={tabs} value={tab} onChange={setTab} />
          <RequestBanner request={request} errorMessage={errorMessage} />
          <QueueBanner />
        </>
      }
      footer={
        <Footer hint={summary || t('sync.publish.chooseHint')}>
          <Button
            label={t('sync.publish.action')}
            isDisabled={!summary}
            isLoading={request.isLoading}
            onPress={confirmPublish}
          />
        </Footer>
      }
    >
      {tab === 'changes' ? (
        <ChangeList />
      ) : (
        <PublishRecordList key={tab} collectionName={tab} draft={draft} onWithdraw={confirmWithdrawal} />
      )}
    </Screen>
  );
}

export function PublishStandardsScreen() {
  const {t} = useTranslation();
  return (
    <WorkspaceGuard compilerScreenTitle={t('sync.publish.title')}>
      <PublishStandards />
    </WorkspaceGuard>
  );
}
