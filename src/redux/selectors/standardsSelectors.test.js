import {buildPerson} from '@facetwise/domain/testing/builders.js';
import {buildState} from '../../testing/buildState';
import {selectPeopleByOrigin} from './standardsSelectors';

it('selectPeopleByOrigin lists unpublished people first', () => {
  const people = [buildPerson({name: 'Ana', origin: 'standard'}), buildPerson({id: 'zoe', name: 'Zoe'})];
  expect(selectPeopleByOrigin(buildState({people})).map(person => person.name)).toEqual(['Zoe', 'Ana']);
});
