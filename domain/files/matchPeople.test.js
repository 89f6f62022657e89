import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {indexById} from '../collections.js';
import {buildPerson} from '../testing/builders.js';
import {matchPeople} from './matchPeople.js';

function buildPeople(idPrefix, overridesList) {
  return overridesList.map((overrides, index) => buildPerson({id: `${idPrefix}${index}`, ...overrides}));
}

/** Returns the local id by file id, and the number of matches that the user is asked to check. */
function summarizeMatches(fileOverrides, localOverrides) {
  const {localIds, uncertainMatches} = matchPeople(
    buildPeople('file', fileOverrides),
    indexById(buildPeople('local', localOverrides)),
    {},
  );
  return {...Object.fromEntries(localIds), uncertainCount: uncertainMatches.length};
}

describe('matchPeople', () => {
  it('prefers the id to the employee number', () => {
    const summary = summarizeMatches([{externalId: '7'}], [{externalId: '7'}, {id: 'file0'}]);
    assert.deepEqual(summary, {file0: 'file0', uncertainCount: 0});
  });

  it('prefers the employee number to the name and position', () => {
    const summary = summarizeMatches([{externalId: '7'}], [{}, {externalId: '7', positionId: 'other'}]);
    assert.deepEqual(summary, {file0: 'local1', uncertainCount: 0});
  });

  it('accepts an employee number with a new last name, for the user to check', () => {
    const summary = summarizeMatches([{externalId: '7', name: 'Ana Costa'}], [{externalId: '7'}]);
    assert.deepEqual(summary, {file0: 'local0', uncertainCount: 1});
  });

  it("keeps apart another person's employee number, for the user to check", () => {
    const summary = summarizeMatches([{externalId: '7', name: 'Omar Haddad'}], [{externalId: '7'}]);
    assert.deepEqual(summary, {uncertainCount: 1});
  });

  it('accepts a name that differs in case, accents and apostrophes, for the user to check', () => {
    const summary = summarizeMatches([{name: "JOAO D'AVILA"}], [{name: 'João D’Ávila'}]);
    assert.deepEqual(summary, {file0: 'local0', uncertainCount: 1});
  });

  it('does not match a namesake in another position', () => {
    assert.deepEqual(summarizeMatches([{}], [{positionId: 'other'}]), {uncertainCount: 0});
  });

  it('does not match a namesake with another employee number', () => {
    assert.deepEqual(summarizeMatches([{externalId: '1'}], [{externalId: '2'}]), {uncertainCount: 0});
  });

  it('never matches two people of a file with one local person', () => {
    assert.deepEqual(summarizeMatches([{}, {}], [{}]), {file0: 'local0', uncertainCount: 1});
  });

  it('tells namesakes apart by team', () => {
    const summary = summarizeMatches([{team: 'South'}], [{team: 'North'}, {team: 'South'}]);
    assert.deepEqual(summary, {file0: 'local1', uncertainCount: 1});
  });
});
