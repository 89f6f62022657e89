import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {encodeText} from '../files/testing/builders.js';
import {parseRosterTable} from './parseRoster.js';
import {readPastedTables, readRosterTables} from './rosterTables.js';

function parseText(text, options) {
  return parseRosterTable(readRosterTables(encodeText(text))[0], options);
}

function listNames(roster) {
  return roster.people.map(({name}) => name);
}

describe('names', () => {
  const CASES = [
    [
      'joins first, middle and last names',
      'Last name,First name,Middle name\nKim,Grace,Ann',
      'Grace Ann Kim',
    ],
    [
      'prefers a whole name to its parts',
      'Full name,First name,Last name\nGrace A. Kim,Grace,Kim',
      'Grace A. Kim',
    ],
    ['does not take a suffix for a first name', 'Name\n"Tom Walsh, Jr."', 'Tom Walsh, Jr.'],
    ['keeps a suffix last when it reorders a name', 'Name\n"Walsh, Tom, Jr."', 'Tom Walsh Jr.'],
    ['does not split a one-column list at its commas', 'Name\nKim, Grace', 'Grace Kim'],
    ["does not take the manager's name", 'Manager name,Employee\nOmar Haddad,Grace Kim', 'Grace Kim'],
  ];
  for (const [title, text, expectedName] of CASES) {
    it(title, () => {
      assert.deepEqual(listNames(parseText(text)), [expectedName]);
    });
  }
});

describe('ambiguous columns', () => {
  it('asks for the name column when no heading names it', () => {
    assert.deepEqual(parseText('Who,Job title\nAna,Cook').unresolvedFields, ['name']);
  });

  it('asks for a field that two columns fit equally', () => {
    assert.deepEqual(parseText('Name,Position,Position\nAna,Cook,Driver').unresolvedFields, [
      'positionTitle',
    ]);
  });

  it('accepts no column as the answer', () => {
    const roster = parseText('Name,Team,Team\nAna,North,South', {columnMapping: {team: null}});
    assert.deepEqual(roster.unresolvedFields, []);
  });

  it('keeps the first row of a list with a kind column and no header', () => {
    const roster = parseText('Ana,Cook,employee\nOmar,Cook,candidate', {columnMapping: {name: 0}});
    assert.deepEqual(listNames(roster), ['Ana', 'Omar']);
  });

  it('omits an unknown header when the user says that it is one', () => {
    assert.deepEqual(listNames(parseText('Mitarbeiter\nAna', {hasHeader: true})), ['Ana']);
  });
});

describe('skipped rows', () => {
  const CASES = [
    ['an unquoted separator', 'Name,Position\nKim, Grace,Cook', 'extraCells'],
    ['a name past the length limit', `Name\n${'A'.repeat(81)}`, 'tooLong'],
    ["another row's employee number", 'ID,Name\n1,Ana\n1,Omar', 'duplicateExternalId'],
    ['the Portuguese status of a former employee', 'Nome;Situação\nAna;DESLIGADA', 'inactive'],
    ['"No" in an Active column', 'Name,Active\nAna,No', 'inactive'],
  ];
  for (const [description, text, expectedReason] of CASES) {
    it(`skips a row with ${description}`, () => {
      assert.equal(parseText(text).skippedRows[0].reason, expectedReason);
    });
  }

  it('does not skip a person on sick leave', () => {
    assert.deepEqual(listNames(parseText('Nombre,Estado\nAna,Baja médica\nOmar,Baja')), ['Ana']);
  });

  it('includes former employees on request', () => {
    assert.deepEqual(listNames(parseText('Name,Status\nAna,Terminated', {includesInactive: true})), ['Ana']);
  });

  it('takes the active row of a person who was rehired', () => {
    const roster = parseText('ID,Name,Position,Status\n1,Ana,Cook,Terminated\n1,Ana,Driver,Active');
    assert.equal(roster.people[0].positionTitle, 'Driver');
  });
});

describe('pasted text', () => {
  function parsePastedText(text) {
    return parseRosterTable(readPastedTables(text)[0]);
  }

  it('reads one name per line', () => {
    assert.deepEqual(listNames(parsePastedText(' Ana  Ribeiro\r\n\nKim, Grace\n')), [
      'Ana Ribeiro',
      'Grace Kim',
    ]);
  });

  it('reads comma-separated columns under a header', () => {
    assert.equal(parsePastedText('Name,Position\nAna,Cook').people[0].positionTitle, 'Cook');
  });

  it('reports a name above a line that reads as the header', () => {
    assert.deepEqual(parsePastedText('Ana\nCandidates\nOmar').skippedRows, [
      {rowNumber: 1, name: 'Ana', reason: 'aboveHeader'},
    ]);
  });

  it('removes list numbers and bullets', () => {
    assert.deepEqual(listNames(parsePastedText('1. Ana\n• Omar')), ['Ana', 'Omar']);
  });

  it('reads the columns of cells copied from a spreadsheet', () => {
    assert.equal(parsePastedText('Name\tPosition\nAna\tCook').people[0].positionTitle, 'Cook');
  });
});
