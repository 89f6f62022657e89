import {useSelector} from 'react-redux';
import {formatIdentification} from '../../components/text/formatIdentification';
import {joinDetails} from '../../components/text/joinDetails';
import {selectPositionsById} from '../../redux/selectors/positionSelectors';

/** Returns a function that gives the line of details that tells a person from a namesake. */
export function usePersonDetails() {
  const positionsById = useSelector(selectPositionsById);
  return function getPersonDetails(person) {
    return joinDetails(positionsById[person.positionId].title, formatIdentification(person));
  };
}
