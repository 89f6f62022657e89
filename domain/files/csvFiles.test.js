import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import Papa from 'papaparse';
import {indexById} from '../collections.js';
import {buildDraft, buildEvaluation, buildFacet, buildPerson, buildPosition} from '../testing/builders.js';
import {createEvaluationCsv, createProfileCsv, createWorkspaceCsv} from './csvFiles.js';
import {CSV_FORMATS, getDefaultCsvFormat} from './csvFormat.js';

const COMMA_OPTIONS = {csvFormat: CSV_FORMATS.comma};
const facets = indexById([
  buildFacet({id: 'teamwork', name: 'Teamwork'}),
  buildFacet({id: 'creativity', name: 'Creativity'}),
]);

function splitLines(textChunks) {
  return textChunks.join('').split('\r\n').slice(0, -1);
}

async function createEvaluationLines(
  evaluations,
  {position = buildPosition(), language = 'en', ...options} = {},
) {
  const records = {
    evaluations,
    facets,
    language,
    people: indexById([buildPerson()]),
    positions: indexById([position]),
  };
  return splitLines(await createEvaluationCsv(records, {...COMMA_OPTIONS, ...options}));
}

function buildApiEvaluation({note = '', ...overrides} = {}) {
  return buildEvaluation({
    personName: 'Ana Ribeiro',
    positionTitle: 'Barista',
    evaluator: {displayName: 'Grace Kim'},
    externalId: '007',
    team: 'Centro',
    profileSnapshot: [{facetId: 'teamwork', facetName: 'Teamwork', weight: 8}],
    ratings: [{facetId: 'teamwork', value: 90, note}],
    score: 90,
    ...overrides,
  });
}

async function readBackWorkspaceRow(overrides) {
  const textChunks = await createWorkspaceCsv([buildApiEvaluation(overrides)], COMMA_OPTIONS);
  return Papa.parse(textChunks.join(''), {header: true, newline: '\r\n'}).data[0];
}

describe('createEvaluationCsv', () => {
  it('writes a byte order mark, the nine columns and one row per rating', async () => {
    assert.deepEqual(await createEvaluationLines([buildEvaluation()]), [
      '\uFEFFperson,kind,position,date,period,facet,weight,rating,score',
      '"Ana Ribeiro","employee","Barista","2026-12-14","Q4 2026","Teamwork",8,90,76.0',
      '"Ana Ribeiro","employee","Barista","2026-12-14","Q4 2026","Creativity",2,20,76.0',
    ]);
  });

  it('writes semicolons and decimal commas in a decimal-comma region', async () => {
    const lines = await createEvaluationLines([buildEvaluation()], {csvFormat: getDefaultCsvFormat(',')});
    assert.equal(lines[1], '"Ana Ribeiro";"employee";"Barista";"2026-12-14";"Q4 2026";"Teamwork";8;90;76,0');
  });

  it("names common facets in the app's language", async () => {
    const lines = await createEvaluationLines([buildEvaluation()], {language: 'pt'});
    assert.match(lines[2], /"Criatividade"/);
  });

  it('writes the frozen weights after the profile has changed', async () => {
    const position = buildPosition({profile: [{facetId: 'teamwork', weight: 2}]});
    const lines = await createEvaluationLines([buildEvaluation()], {position});
    assert.match(lines[1], /"Teamwork",8,90,76\.0$/);
  });

  it("leaves a draft's score and unrated facets empty, and keeps a rating of 0", async () => {
    const draft = buildDraft({ratings: [{facetId: 'teamwork', value: 0, note: ''}]});
    const lines = await createEvaluationLines([draft]);
    assert.match(lines[1], /"Teamwork",8,0,$/);
    assert.match(lines[2], /"Creativity",2,,$/);
  });

  it('writes every row of a file that spans several chunks', async () => {
    const lines = await createEvaluationLines(Array(450).fill(buildEvaluation()));
    assert.equal(lines.length, 1 + 450 * 2);
  });

  it('reports progress after each chunk', async () => {
    const fractions = [];
    await createEvaluationLines(Array(400).fill(buildEvaluation()), {
      reportProgress: fraction => fractions.push(fraction),
    });
    assert.deepEqual(fractions, [0.5, 1]);
  });
});

describe('createProfileCsv', () => {
  it('writes the weight and share of each facet', async () => {
    const profile = [
      {facetId: 'teamwork', weight: 2},
      {facetId: 'creativity', weight: 1},
    ];
    const textChunks = await createProfileCsv({positions: [buildPosition({profile})], facets}, COMMA_OPTIONS);
    assert.deepEqual(splitLines(textChunks), [
      '\uFEFFposition,facet,weight,share',
      '"Barista","Teamwork",2,66.7',
      '"Barista","Creativity",1,33.3',
    ]);
  });
});

describe('createWorkspaceCsv', () => {
  it('adds evaluator, employee number, team and note to the nine columns', async () => {
    const textChunks = await createWorkspaceCsv([buildApiEvaluation({note: 'Helpful'})], COMMA_OPTIONS);
    assert.deepEqual(splitLines(textChunks), [
      '\uFEFFperson,kind,position,date,period,facet,weight,rating,score,evaluator,employee number,team,note',
      '"Ana Ribeiro","employee","Barista","2026-12-14","Q4 2026","Teamwork",8,90,90.0,"Grace Kim","007","Centro","Helpful"',
    ]);
  });

  it('leaves the evaluator of a deleted account empty', async () => {
    const row = await readBackWorkspaceRow({evaluator: {displayName: null}});
    assert.equal(row.evaluator, '');
  });

  for (const note of ['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1', ' =1+1', '\t1', '=1+1\nsecond line']) {
    it(`prefixes the formula ${JSON.stringify(note)} with an apostrophe`, async () => {
      assert.equal((await readBackWorkspaceRow({note})).note, `'${note}`);
    });
  }

  for (const note of ['<b>', 'said "no", twice; left', 'first\nsecond', '😀']) {
    it(`keeps the text ${JSON.stringify(note)} unchanged`, async () => {
      assert.equal((await readBackWorkspaceRow({note})).note, note);
    });
  }
});
