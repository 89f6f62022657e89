import {joinDetails} from './joinDetails';

/** Returns the team and employee number, which tell namesakes apart, or '' for a person who has neither. */
export function formatIdentification({team, externalId}) {
  return joinDetails(team, externalId);
}
