import {useSelector} from 'react-redux';
import {joinDetails} from '../../components/text/joinDetails';
import {selectPositionsById} from '../../redux/selectors/positionSelectors';

/** Returns a function that gives the line of details that tells a person from a namesake. */
export function usePersonDetails() {
  const positionsById = useSelector(selectPositionsById);
  return function getPersonDetails({positionId, team, externalId}) {
    return joinDetails(positionsById[positionId].title, team, externalId);
  };
}
