import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {describe, it} from 'node:test';
import fc from 'fast-check';
import {buildDraft, buildEvaluation, buildPerson, buildPosition} from '../testing/builders.js';
import {FileError} from './FileError.js';
import {parseJsonFile} from './parseJsonFile.js';
import {planJsonImport} from './planJsonImport.js';
import {serializeJsonFile} from './serializeJsonFile.js';
import {buildBackupFile, buildPhone, encodeText, TIMESTAMP} from './testing/builders.js';
import {generateMutatedBytes} from './testing/generateMutatedBytes.js';

const FIXTURE_BYTES = readFileSync(new URL('fixtures/backup-format-1.json', import.meta.url));
const RECORDS = {positions: [buildPosition()], people: [buildPerson()], evaluations: [buildEvaluation()]};

function parseChangedFile(changes) {
  return parseJsonFile(encodeText(JSON.stringify({...buildBackupFile(RECORDS), ...changes})));
}

describe('parseJsonFile', () => {
  it('reads a format 1 backup whole', async () => {
    assert.deepEqual(await parseJsonFile(FIXTURE_BYTES), JSON.parse(FIXTURE_BYTES));
  });

  it('reads back a serialized file that spans several chunks', async () => {
    const evaluations = Array.from({length: 450}, (_, index) => buildEvaluation({id: `evaluation-${index}`}));
    const file = buildBackupFile({...RECORDS, evaluations});
    const textChunks = await serializeJsonFile(file);
    assert.deepEqual(await parseJsonFile(encodeText(textChunks.join(''))), file);
  });

  it('reads a file that was saved again as UTF-16', async () => {
    const bytes = Buffer.from(`\uFEFF${FIXTURE_BYTES}`, 'utf16le');
    assert.deepEqual(await parseJsonFile(bytes), JSON.parse(FIXTURE_BYTES));
  });

  it('undeletes a deleted position that a person is assigned to', async () => {
    const file = await parseChangedFile({positions: [buildPosition({deleted: true})]});
    assert.deepEqual(file.positions, [buildPosition()]);
  });

  it('refuses a file that was saved again as Windows-1252', async () => {
    await assert.rejects(parseJsonFile(Buffer.from(String(FIXTURE_BYTES), 'latin1')), {code: 'notUnicode'});
  });

  it('refuses a truncated file', async () => {
    await assert.rejects(parseJsonFile(FIXTURE_BYTES.subarray(0, 500)), {code: 'malformedJson'});
  });

  it("refuses another program's JSON", async () => {
    await assert.rejects(parseJsonFile(encodeText('{"name": "Ana"}')), {code: 'foreignJson'});
  });

  const [teamworkRating] = buildEvaluation().ratings;
  const REFUSALS = [
    ['a newer formatVersion', 'newerFormat', {formatVersion: 2, unknownField: true}],
    ['a missing collection', 'invalidRecord', {people: undefined}],
    ['a null record', 'invalidRecord', {people: [null]}],
    [
      'an id that names an Object property',
      'invalidRecord',
      {evaluations: [buildEvaluation({id: '__proto__'})]},
    ],
    ['a date that does not exist', 'invalidRecord', {evaluations: [buildEvaluation({date: '2026-02-30'})]}],
    [
      'two ratings of one facet',
      'invalidRecord',
      {evaluations: [buildDraft({ratings: [teamworkRating, teamworkRating]})]},
    ],
    ['a repeated id', 'duplicateId', {people: [buildPerson(), buildPerson()]}],
    ['a profile with a missing facet', 'missingReference', {facets: []}],
    ['a person with a missing position', 'missingReference', {positions: []}],
    ['an evaluation of a deleted person', 'missingReference', {people: [{id: 'person-1', deleted: true}]}],
    ['an edited score', 'wrongScore', {evaluations: [buildEvaluation({score: 96})]}],
    [
      'a complete evaluation with an unrated facet',
      'wrongScore',
      {evaluations: [buildEvaluation({ratings: [teamworkRating], score: 90})]},
    ],
    ['a draft with a score', 'wrongScore', {evaluations: [buildDraft({score: 76})]}],
  ];
  for (const [description, code, changes] of REFUSALS) {
    it(`refuses ${description}`, async () => {
      await assert.rejects(parseChangedFile(changes), {code});
    });
  }

  it('gives an importable file or a FileError for any mutation', async () => {
    const property = fc.asyncProperty(generateMutatedBytes(FIXTURE_BYTES), async bytes => {
      try {
        planJsonImport(await parseJsonFile(bytes), buildPhone(RECORDS), {timestamp: TIMESTAMP});
      } catch (error) {
        assert.ok(error instanceof FileError, error);
      }
    });
    await fc.assert(property, {seed: 1, numRuns: 500});
  });
});
