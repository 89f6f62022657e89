import {buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {buildState} from '../../testing/buildState';
import {buildConnection} from '../../testing/reducerTesting';
import {selectPositionsMissingProfile} from './positionSelectors';

function listTitlesMissingProfile(stateOptions) {
  return selectPositionsMissingProfile(buildState(stateOptions)).map(position => position.title);
}

describe('selectPositionsMissingProfile', () => {
  it('lists only the unprofiled positions that have people', () => {
    const people = [buildPerson(), buildPerson({id: 'ben', positionId: 'driver'})];
    expect(listTitlesMissingProfile({positions: [buildPosition()], people})).toEqual(['Driver']);
  });

  it.each([
    ['compiler', ['Barista']],
    ['evaluator', []],
  ])('lists the standard positions that the role %s can profile', (role, expectedTitles) => {
    const stateOptions = {
      positions: [buildPosition({origin: 'standard', profile: []})],
      people: [buildPerson()],
      connection: buildConnection(role),
    };
    expect(listTitlesMissingProfile(stateOptions)).toEqual(expectedTitles);
  });
});
