import {evaluationSchema} from '@facetwise/domain/schemas/phoneRecords.js';
import storedValues from './fixtures/storage-format-1.json';
import {parseStoredValue} from './parseStoredValue';

it.each(['', '{"id":"ana","na', '[]', '7', '{}'])('the text %j is unreadable', json => {
  expect(parseStoredValue(json, 'people', 'ana')).toBeNull();
});

it.each([
  ['people/ana', '"id":"ana"', '"id":"li"'],
  ['people/ana', '"name":', '"nane":'],
  ['people/ana', '"employee"', '"emplo"'],
  ['facets/safety', '"Spots hazards."', '{}'],
  ['positions/barista', '"weight":8', '"weight":80'],
  ['positions/barista', '"weight":8', '"weight":"8"'],
  ['positions/barista', '"profile":[', '"profile":[null,'],
  ['evaluations/draft', '"value":55', '"value":5.5'],
  ['evaluations/draft', '"note":""', '"note":null'],
  ['evaluations/draft', '"status":"draft"', '"status":"complete"'],
  ['evaluations/complete', '"facetName":"Safety"', '"facetName":7'],
  ['evaluations/complete', '"date":"2026-12-14"', '"date":"2026-1"'],
  ['evaluations/complete', '"ratings":[{"facetId":"teamwork"', '"ratings":[{"facetId":"teamworx"'],
  ['evaluations/complete', '"value":90', '"value":"90"'],
  ['evaluations/complete', '"note":""', '"note":null'],
  // Both ratings of this evaluation are 50, so its score does not reveal a wrong weight.
  ['evaluations/imported', '"weight":8', '"weight":80'],
  ['evaluations/complete', '"score":76', '"score":null'],
  ['evaluations/complete', '"score":76', '"score":36'],
  ['evaluations/complete', '"value":90', '"value":10'],
  ['syncQueue/pending', '"sequenceNumber":1', '"sequenceNumber":null'],
  ['settings', '"language":"pt"', '"language":"px"'],
  ['connection', '"role":"compiler"', '"role":7'],
])('%s is unreadable when %s becomes %s', (key, intactText, damagedText) => {
  const json = JSON.stringify(storedValues[key]).replace(intactText, damagedText);
  expect(parseStoredValue(json, ...key.split('/'))).toBeNull();
});

it.each(evaluationSchema.required)('a scored evaluation without %s is unreadable', fieldName => {
  const json = JSON.stringify({...storedValues['evaluations/complete'], [fieldName]: undefined});
  expect(parseStoredValue(json, 'evaluations', 'complete')).toBeNull();
});
