import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../../components/buttons/Button';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {Footer} from '../../../components/layout/Footer';
import {Screen} from '../../../components/layout/Screen';
import {SectionCardList} from '../../../components/lists/SectionCardList';
import {QueueBanner} from '../../../components/workspace/QueueBanner';
import {useSubmitConfirmation} from '../../../components/workspace/useSubmitConfirmation';
import {useFormatters} from '../../../hooks/useFormatters';
import {useSelection} from '../../../hooks/useSelection';
import {ROUTES} from '../../../navigation/routeNames';
import {selectWorkspace} from '../../../redux/selectors/connectionSelectors';
import {
  selectEvaluationsWithNotice,
  selectPendingEvaluations,
  selectReadyEvaluations,
  selectSubmittedCount,
} from '../../../redux/selectors/syncSelectors';
import {SelectAllButton} from '../SelectAllButton';
import {WorkspaceGuard} from '../WorkspaceGuard';
import {SubmitRow} from './SubmitRow';

function NothingToSubmit() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const submittedCount = useSelector(selectSubmittedCount);
  const hasSubmitted = submittedCount > 0;
  return (
    <EmptyState
      illustration={hasSubmitted ? 'success' : 'rating'}
      title={t(hasSubmitted ? 'sync.submit.doneTitle' : 'sync.submit.emptyTitle')}
      message={
        hasSubmitted ? t('sync.submit.doneMessage', {count: submittedCount}) : t('sync.submit.emptyMessage')
      }
      action={{
        label: t('common.rateSomeone'),
        onPress: () => navigation.navigate(ROUTES.TABS, {screen: ROUTES.EVALUATOR}, {pop: true}),
      }}
    />
  );
}

function SubmitEvaluations() {
  const {t} = useTranslation();
  const {formatCount} = useFormatters();
  const confirmSubmit = useSubmitConfirmation();
  const workspace = useSelector(selectWorkspace);
  const readyEvaluations = useSelector(selectReadyEvaluations);
  const selection = useSelection({isSelectedByDefault: true});
  const sections = [
    {key: 'attention', data: useSelector(selectEvaluationsWithNotice)},
    {key: 'ready', data: readyEvaluations},
    {key: 'pending', data: useSelector(selectPendingEvaluations)},
  ].filter(({data}) => data.length > 0);
  const selectedIds = readyEvaluations.filter(selection.isSelected).map(({id}) => id);
  const count = selectedIds.length;

  function renderHeader({key, data}) {
    return (
      <SectionHeader
        title={t(`sync.submit.sections.${key}`)}
        detail={formatCount(data.length)}
        action={key === 'ready' && <SelectAllButton records={data} selection={selection} />}
      />
    );
  }

  const footer = readyEvaluations.length > 0 && (
    <Footer hint={count === 0 && t('sync.submit.chooseHint')}>
      <Button
        label={count > 0 ? t('sync.submit.actionCount', {count}) : t('sync.submit.action')}
        isDisabled={count === 0}
        onPress={() => confirmSubmit(selectedIds)}
      />
    </Footer>
  );

  return (
    <Screen
      title={t('sync.submit.title')}
      subtitle={workspace.name}
      headerContent={<QueueBanner />}
      footer={footer}
    >
      {sections.length === 0 ? (
        <NothingToSubmit />
      ) : (
        <SectionCardList
          sections={sections}
          renderHeader={renderHeader}
          renderRow={(evaluation, {key}) => (
            <SubmitRow evaluation={evaluation} sectionKey={key} selection={selection} />
          )}
        />
      )}
    </Screen>
  );
}

export function SubmitEvaluationsScreen() {
  return (
    <WorkspaceGuard>
      <SubmitEvaluations />
    </WorkspaceGuard>
  );
}
