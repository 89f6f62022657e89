import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Button} from '../../../components/buttons/Button';
import {Footer} from '../../../components/layout/Footer';
import {Screen} from '../../../components/layout/Screen';
import {QueueBanner} from '../../../components/workspace/QueueBanner';
import {selectWorkspace} from '../../../redux/selectors/connectionSelectors';
import {selectIsPullPending} from '../../../redux/selectors/syncSelectors';
import {enqueuePull} from '../../../redux/slices/syncQueueSlice';
import {WorkspaceGuard} from '../WorkspaceGuard';
import {PullResultList} from './PullResultList';
import {PullStatusCard} from './PullStatusCard';

function PullStandards() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const workspace = useSelector(selectWorkspace);
  const isPullPending = useSelector(selectIsPullPending);

  return (
    <Screen
      title={t('sync.pull.title')}
      subtitle={workspace.name}
      headerContent={<QueueBanner />}
      footer={
        <Footer>
          <Button
            variant="outlined"
            label={t('sync.pull.again')}
            isDisabled={isPullPending}
            onPress={() => dispatch(enqueuePull())}
          />
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </Footer>
      }
    >
      <PullResultList header={<PullStatusCard workspace={workspace} />} />
    </Screen>
  );
}

export function PullStandardsScreen() {
  return (
    <WorkspaceGuard>
      <PullStandards />
    </WorkspaceGuard>
  );
}
