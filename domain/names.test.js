import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {
  compareNames,
  createUniqueName,
  filterByQuery,
  getNameKey,
  normalizeName,
  sanitizeText,
} from './names.js';

describe('getNameKey', () => {
  it('ignores case and extra whitespace', () => {
    assert.equal(getNameKey(' sales  associate '), getNameKey('Sales Associate'));
  });

  it('treats composed and decomposed accents as equal', () => {
    assert.equal(getNameKey('Te\u0301cnico'), getNameKey('T\u00e9cnico'));
  });

  it('distinguishes accented letters from plain ones', () => {
    assert.notEqual(getNameKey('Secretária'), getNameKey('Secretaria'));
  });
});

describe('filterByQuery', () => {
  it('ignores accents and case', () => {
    assert.deepEqual(
      filterByQuery(['Lucía', 'João'], 'JOAO', name => name),
      ['João'],
    );
  });
});

describe('sanitizeText', () => {
  it('removes NUL and unpaired surrogates, and keeps surrogate pairs', () => {
    assert.equal(sanitizeText('a\0b\uD83D c😀'), 'ab c😀');
  });
});

describe('compareNames', () => {
  it('sorts accented letters with their base letter', () => {
    assert.deepEqual(['Zoë', 'Ángela', 'bruno'].sort(compareNames), ['Ángela', 'bruno', 'Zoë']);
  });
});

describe('createUniqueName', () => {
  const options = {name: 'Cashier', label: 'local', maxLength: 60, usedNameKeys: new Set()};

  it('appends the label', () => {
    assert.equal(createUniqueName(options), 'Cashier (local)');
  });

  it('numbers the label when the name is in use', () => {
    const usedNameKeys = new Set(['cashier (local)']);
    assert.equal(createUniqueName({...options, usedNameKeys}), 'Cashier (local 2)');
  });

  it('truncates the name to maxLength without splitting a surrogate pair', () => {
    assert.equal(createUniqueName({...options, name: 'Chef😀', maxLength: 13}), 'Chef (local)');
  });
});

describe('normalizeName on Latin-1 text', () => {
  it('gives the same result as for text that needs full normalization', () => {
    for (let codePoint = 0; codePoint <= 0xff; codePoint += 1) {
      const name = `a${String.fromCodePoint(codePoint)}b`;
      assert.equal(normalizeName(name), normalizeName(`${name}\t`));
    }
  });
});
