import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {useProfileChooser} from '../../../hooks/useProfileChooser';
import {AutomaticBack} from '../../../navigation/AutomaticBack';
import {selectPeopleInPosition} from '../../../redux/selectors/personSelectors';
import {selectPosition, selectProfiledPositions} from '../../../redux/selectors/positionSelectors';
import {ReassignmentForm} from './ReassignmentForm';
import {usePositionDeletion} from './usePositionDeletion';

export function ReassignPeopleScreen({route}) {
  const {positionId} = route.params;
  const {t} = useTranslation();
  const position = useSelector(state => selectPosition(state, positionId));
  const people = useSelector(state => selectPeopleInPosition(state, positionId));
  const targetPositions = useSelector(selectProfiledPositions).filter(({id}) => id !== positionId);
  const requestDeletion = usePositionDeletion();
  const choosePositionToProfile = useProfileChooser();

  if (position.deleted) {
    return <AutomaticBack />;
  }

  function renderContent() {
    if (people.length === 0) {
      return (
        <EmptyState
          illustration="success"
          title={t('profiler.reassign.doneTitle')}
          message={t('profiler.reassign.doneMessage', {title: position.title})}
          action={{label: t('profiler.reassign.deletePosition'), onPress: () => requestDeletion(position)}}
        />
      );
    }
    if (targetPositions.length === 0) {
      return (
        <EmptyState
          illustration="profile"
          title={t('profiler.reassign.noTargetTitle')}
          message={t('profiler.reassign.noTargetMessage')}
          action={{label: t('profiler.positions.profileOne'), onPress: choosePositionToProfile}}
        />
      );
    }
    return <ReassignmentForm key={people.length} people={people} targetPositions={targetPositions} />;
  }

  return (
    <Screen title={t('profiler.reassign.title')} subtitle={position.title}>
      {renderContent()}
    </Screen>
  );
}
