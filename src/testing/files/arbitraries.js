// Names, numbers and titles come from small sets, so that generated phones and files often collide.
import {calculateScore} from '@facetwise/domain/score.js';
import {
  buildDraft,
  buildEvaluation,
  buildFacet,
  buildPerson,
  buildPosition,
} from '@facetwise/domain/testing/builders.js';
import fc from 'fast-check';

const personFields = {
  name: fc.constantFrom('Ana Ribeiro', 'ANA RIBEIRO', 'Ana Costa', 'João Lima', '=1+1'),
  kind: fc.constantFrom('employee', 'candidate'),
  externalId: fc.constantFrom(null, null, '1', '2', '007'),
  team: fc.constantFrom(null, 'North', 'South'),
};

function generateFacetEntries(facets, fields, minLength) {
  const facetId = fc.constantFrom('teamwork', 'judgment', ...facets.map(({id}) => id));
  return fc.uniqueArray(fc.record({facetId, weight: fc.integer({min: 1, max: 10}), ...fields}), {
    minLength,
    selector: entry => entry.facetId,
  });
}

function createEvaluation({entries, status, ...fields}) {
  const ratings = entries.map(({facetId, value, note}) => ({facetId, value, note}));
  if (status === 'draft') {
    return buildDraft({...fields, ratings, evaluatorName: null});
  }
  const profileSnapshot = entries.map(({facetId, weight}) => ({facetId, facetName: facetId, weight}));
  return buildEvaluation({...fields, status, ratings, profileSnapshot, score: calculateScore(entries)});
}

function generateRecordsWithFacets(idPrefix, facets) {
  const ratingFields = {value: fc.nat(100), note: fc.constantFrom('', 'said "no"\nand left 😀')};
  const position = fc.record({
    title: fc.constantFrom('Barista', 'Host', 'Motorista'),
    profile: generateFacetEntries(facets, {}, 0),
  });
  const evaluation = fc.record({
    entries: generateFacetEntries(facets, ratingFields, 1),
    status: fc.constantFrom('draft', 'complete', 'submitted'),
    evaluatorName: fc.constantFrom(null, 'Omar Haddad'),
  });

  function getId(collectionName, index, count = Infinity) {
    return `${idPrefix}-${collectionName}-${index % count}`;
  }

  return fc
    .record({
      positions: fc.uniqueArray(position, {minLength: 1, selector: ({title}) => title}),
      people: fc.array(fc.record(personFields), {minLength: 1}),
      evaluations: fc.array(evaluation),
    })
    .map(({positions, people, evaluations}) => ({
      facets,
      positions: positions.map((fields, index) => buildPosition({...fields, id: getId('positions', index)})),
      people: people.map((fields, index) =>
        buildPerson({
          ...fields,
          id: getId('people', index),
          positionId: getId('positions', index, positions.length),
        }),
      ),
      evaluations: evaluations.map((fields, index) =>
        createEvaluation({
          ...fields,
          id: getId('evaluations', index),
          personId: getId('people', index, people.length),
          positionId: getId('positions', index, positions.length),
        }),
      ),
    }));
}

/** Returns an arbitrary of valid arguments for buildState, with ids that start with `idPrefix`. */
export function generateRecords(idPrefix) {
  return fc.subarray(['Safety', 'Speed']).chain(facetNames => {
    const facets = facetNames.map(name => buildFacet({id: `${idPrefix}-${name}`, name}));
    return generateRecordsWithFacets(idPrefix, facets);
  });
}

export function generateRosterText() {
  const {name, kind, externalId, team} = personFields;
  const row = fc.tuple(
    name,
    fc.constantFrom('', 'Barista', 'host', 'Driver', 'Florist'),
    fc.option(kind),
    externalId,
    team,
  );
  return fc.array(row, {minLength: 1}).map(rows => ['Name,Position,Kind,ID,Team', ...rows].join('\n'));
}
