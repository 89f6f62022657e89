import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {Card} from '../../../components/cards/Card';
import {CheckboxRow} from '../../../components/inputs/CheckboxRow';
import {PositionField} from '../../../components/inputs/PositionField';
import {Footer} from '../../../components/layout/Footer';
import {CardList} from '../../../components/lists/CardList';
import {formatIdentification} from '../../../components/text/formatIdentification';
import {joinDetails} from '../../../components/text/joinDetails';
import {useDispatchChange} from '../../../hooks/useDispatchChange';
import {reassignPeople} from '../../../redux/slices/peopleSlice';

export function ReassignmentForm({people, targetPositions}) {
  const {t} = useTranslation();
  const dispatchChange = useDispatchChange();
  const [positionId, setPositionId] = useState(targetPositions.length === 1 ? targetPositions[0].id : null);
  const [isExcludedById, setIsExcludedById] = useState({});
  const personIds = people.map(person => person.id).filter(personId => !isExcludedById[personId]);
  const isIncomplete = positionId === null || personIds.length === 0;

  function handleSubmit() {
    dispatchChange(
      reassignPeople({personIds, positionId}),
      t('profiler.reassign.moved', {count: personIds.length}),
    );
  }

  return (
    <>
      <CardList
        data={people}
        renderRow={person => (
          <CheckboxRow
            title={person.name}
            subtitle={joinDetails(t(`common.kind.${person.kind}`), formatIdentification(person))}
            isChecked={!isExcludedById[person.id]}
            onChange={isChecked => setIsExcludedById({...isExcludedById, [person.id]: !isChecked})}
          />
        )}
        ListHeaderComponent={
          <Card>
            <PositionField
              label={t('profiler.reassign.target')}
              positions={targetPositions}
              value={positionId}
              onChange={setPositionId}
            />
          </Card>
        }
      />
      <Footer hint={isIncomplete && t('profiler.reassign.hint')}>
        <Button
          label={t('profiler.reassign.move', {count: personIds.length})}
          isDisabled={isIncomplete}
          onPress={handleSubmit}
        />
      </Footer>
    </>
  );
}
