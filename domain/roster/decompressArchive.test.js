import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate/browser';
import {decompressArchive} from './decompressArchive.js';

const ENTRIES = {'sheet.xml': strToU8('Noah Fischer')};

describe('decompressArchive', () => {
  it('keeps the content of an intact archive', () => {
    assert.equal(strFromU8(unzipSync(decompressArchive(zipSync(ENTRIES)))['sheet.xml']), 'Noah Fischer');
  });

  it('refuses an archive in which one letter of an entry has changed', () => {
    const bytes = Buffer.from(zipSync(ENTRIES, {level: 0}));
    bytes.write('M', bytes.indexOf('Noah'));
    assert.throws(() => decompressArchive(bytes), {code: 'unreadableWorkbook'});
  });
});
