import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {createFileName} from './fileNames.js';

function createCsvName(labels) {
  return createFileName({labels, date: '2026-12-14', extension: 'csv'});
}

describe('createFileName', () => {
  it('joins the labels and the date in lower-case ASCII', () => {
    assert.equal(
      createCsvName(['Avaliações', 'Técnico Sênior']),
      'facetwise-avaliacoes-tecnico-senior-2026-12-14.csv',
    );
  });

  it('removes path and URL syntax', () => {
    assert.equal(createCsvName(['../a/b%20#?']), 'facetwise-a-b-20-2026-12-14.csv');
  });

  it('omits labels that are null or have no ASCII form', () => {
    assert.equal(createCsvName([null, '😀']), 'facetwise-2026-12-14.csv');
  });
});
