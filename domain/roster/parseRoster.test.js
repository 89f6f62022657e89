import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {describe, it} from 'node:test';
import {utils, write} from '@e965/xlsx';
import fc from 'fast-check';
import {FileError} from '../files/FileError.js';
import {encodeText} from '../files/testing/builders.js';
import {generateMutatedBytes} from '../files/testing/generateMutatedBytes.js';
import {MAX_PERSON_COUNT, MAX_ROSTER_FILE_BYTES} from '../limits.js';
import {parseRoster} from './parseRoster.js';

const FIXTURE_DIRECTORY = new URL('fixtures/', import.meta.url);

function readFixture(fileName) {
  return new Uint8Array(readFileSync(new URL(fileName, FIXTURE_DIRECTORY)));
}

function listPeople(bytes) {
  return parseRoster(bytes).people.map(({name, positionTitle, kind, externalId, team}) =>
    [name, positionTitle, kind, externalId, team].filter(value => value !== null).join(' / '),
  );
}

function writeWorkbook(sheetsByName) {
  const workbook = {SheetNames: Object.keys(sheetsByName), Sheets: sheetsByName};
  return new Uint8Array(write(workbook, {type: 'array', bookType: 'xlsx', compression: true}));
}

describe('sample files', () => {
  const EXPECTED_PEOPLE = {
    'clean.csv': [
      'Ana Ribeiro / Sales Associate / employee',
      'Daniel Okafor / Sales Associate / candidate',
      'Lucía Ortega / Cashier / employee',
    ],
    'excel-pt-windows-1252.csv': [
      'João Conceição / Técnico / employee / 007 / Centro',
      'Inês Magalhães / Gerente de Operações / employee / 008 / Norte',
    ],
    'excel-es-utf-16.txt': ['José Muñoz Pérez / Diseñador / employee', 'Ángela Núñez / diseñador / employee'],
    'report-with-title.csv': [
      'Grace Kim / Manager, Store / employee / 101',
      "Sean O'Neil / Cashier / employee / 103",
    ],
    'namesakes.csv': [
      'Maria Silva / Cashier / employee / 1',
      'Maria Silva / Cashier / employee / 2',
      'Omar Haddad / employee / 4',
    ],
    'names-only.csv': ['Priya Nair / employee', '=1+1 / employee'],
    'applicants.xlsx': ['Noah Fischer / Store Manager / employee', 'Zoë Costa / Cashier / employee'],
  };
  for (const [fileName, expectedPeople] of Object.entries(EXPECTED_PEOPLE)) {
    it(`reads ${fileName}`, () => {
      assert.deepEqual(listPeople(readFixture(fileName)), expectedPeople);
    });
  }

  it('reports skipped rows with their row numbers and reasons', () => {
    assert.deepEqual(parseRoster(readFixture('namesakes.csv')).skippedRows, [
      {rowNumber: 4, name: 'Maria Silva', reason: 'duplicate', firstRowNumber: 3},
      {rowNumber: 5, name: '', reason: 'noName'},
    ]);
  });

  it('counts title and blank rows in row numbers', () => {
    assert.deepEqual(parseRoster(readFixture('report-with-title.csv')).skippedRows, [
      {rowNumber: 6, name: 'Tom Walsh', reason: 'inactive'},
    ]);
  });

  it('lets columnMapping override a proposed column', () => {
    assert.equal(
      parseRoster(readFixture('applicants.xlsx'), {positionTitle: 2}).people[0].positionTitle,
      'Barista',
    );
  });
});

describe('the same list saved another way', () => {
  const TEXT = 'Name,Job title\nJosé Muñoz,Cashier\nGrace Kim,Driver\n';
  const VARIANTS = {
    semicolons: encodeText(TEXT.replaceAll(',', ';')),
    tabs: encodeText(TEXT.replaceAll(',', '\t')),
    'Windows line ends': encodeText(TEXT.replaceAll('\n', '\r\n')),
    'mixed line ends': encodeText(TEXT.replace('\n', '\r')),
    'upper-case headings': encodeText(TEXT.replace('Name,Job title', 'NAME,JOB_TITLE')),
    'blank rows': encodeText(TEXT.replaceAll('\n', '\n\n,\n')),
    'a title with a comma above semicolons': encodeText(`Staff, January\n\n${TEXT.replaceAll(',', ';')}`),
    'a repeated header and a total': encodeText(`${TEXT}Name,Job title\nTotal: 2,\n`),
    'a byte order mark': encodeText(`\uFEFF${TEXT}`),
    'decomposed accents': encodeText(TEXT.normalize('NFD')),
    'Windows-1252': Buffer.from(TEXT, 'latin1'),
    'UTF-16': Buffer.from(`\uFEFF${TEXT}`, 'utf16le'),
  };
  for (const [description, bytes] of Object.entries(VARIANTS)) {
    it(`gives the same people with ${description}`, () => {
      assert.deepEqual(listPeople(bytes), [
        'José Muñoz / Cashier / employee',
        'Grace Kim / Driver / employee',
      ]);
    });
  }

  for (const encoding of ['utf8', 'latin1']) {
    it(`reads the only accented letter at the end of a long ${encoding} list`, () => {
      const text = `Cargo,Nome\n${'Assistente de Atendimento ao Cliente,Ana de Souza\n'.repeat(200)}Caixa,José`;
      assert.equal(parseRoster(Buffer.from(text, encoding)).people.at(-1).name, 'José');
    });
  }
});

describe('workbooks', () => {
  it('prefers the sheet with a name heading to a cover sheet', () => {
    const bytes = writeWorkbook({
      Cover: utils.aoa_to_sheet([['Headcount']]),
      Staff: utils.aoa_to_sheet([['Name'], ['Ana']]),
    });
    assert.deepEqual(listPeople(bytes), ['Ana / employee']);
  });

  it('keeps the leading zeros and all digits of employee numbers', () => {
    const sheet = utils.aoa_to_sheet([
      ['Name', 'ID'],
      ['Ana', {t: 'n', v: 7, z: '000'}],
      ['Omar', 123456789012],
    ]);
    assert.deepEqual(listPeople(writeWorkbook({sheet})), [
      'Ana / employee / 007',
      'Omar / employee / 123456789012',
    ]);
  });

  it('applies a merged position cell to each of its rows', () => {
    const sheet = utils.aoa_to_sheet([['Name', 'Position'], ['Ana', 'Cook'], ['Omar']]);
    sheet['!merges'] = [utils.decode_range('B2:B3')];
    assert.deepEqual(listPeople(writeWorkbook({sheet})), ['Ana / Cook / employee', 'Omar / Cook / employee']);
  });
});

describe('refusals', () => {
  const tooManyNames = Array.from({length: MAX_PERSON_COUNT + 1}, (_, index) => `Ana ${index}`);
  const REFUSALS = [
    ['a photo', 'unsupported', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10, 0x4a, 0x46)],
    ['a PDF', 'unsupported', encodeText('%PDF-1.7\n')],
    ['an .xls file', 'legacyWorkbook', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1)],
    ['an empty file', 'empty', new Uint8Array()],
    ['a header with no rows', 'headerOnly', encodeText('Name,Position\n,\n')],
    ['a quote that is never closed', 'unbalancedQuote', encodeText('Name,Position\n"Ana,Cook\nOmar,Cook')],
    ['a truncated workbook', 'unreadableWorkbook', readFixture('applicants.xlsx').subarray(0, 900)],
    ['a file past the size limit', 'tooLarge', new Uint8Array(MAX_ROSTER_FILE_BYTES + 1)],
    ['more people than the limit', 'tooManyPeople', encodeText(tooManyNames.join('\n'))],
  ];
  for (const [description, code, bytes] of REFUSALS) {
    it(`refuses ${description}`, () => {
      assert.throws(() => parseRoster(bytes), {code});
    });
  }

  for (const fileName of readdirSync(FIXTURE_DIRECTORY)) {
    it(`gives a roster or a FileError for any mutation of ${fileName}`, () => {
      const property = fc.property(generateMutatedBytes(readFixture(fileName)), bytes => {
        try {
          parseRoster(bytes);
        } catch (error) {
          assert.ok(error instanceof FileError, error);
        }
      });
      fc.assert(property, {seed: 1, numRuns: 200});
    });
  }
});
