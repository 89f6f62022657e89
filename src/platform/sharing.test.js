import RNFS from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {convertUrlToPath} from './fileSystem';
import {sharing} from './sharing';

jest.mock('react-native-fs', () => require('../testing/fakeFileSystem'));
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const PDF = {name: 'report', html: '<h1>Report</h1>', subject: 'Report'};

function buildFile(overrides) {
  return {name: 'scores.csv', mimeType: 'text/csv', textChunks: ['a,', 'b'], ...overrides};
}

function shareFile(overrides) {
  return sharing.shareFiles({files: [buildFile(overrides)], subject: 'Scores'});
}

function getShareOptions() {
  return Share.open.mock.calls[0][0];
}

function readText(url) {
  return RNFS.bytesByPath.get(convertUrlToPath(url)).toString();
}

function cancelShareSheet() {
  Share.open.mockImplementation(async ({failOnCancel = true}) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {success: false, dismissedAction: true};
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  RNFS.bytesByPath.clear();
  Share.open.mockResolvedValue({success: true});
  generatePDF.mockImplementation(async ({html}) => {
    const filePath = '/app/cache/PDF_8412.pdf';
    RNFS.bytesByPath.set(filePath, Buffer.from(`PDF of ${html}`));
    return {filePath};
  });
});

describe('shareFiles', () => {
  it('opens the share sheet with a cache file URL, the type and the subject', async () => {
    await shareFile();

    expect(getShareOptions()).toMatchObject({
      url: expect.stringMatching(/^file:\/\/\/app\/cache\/.+\/scores\.csv$/),
      type: 'text/csv',
      subject: 'Scores',
    });
  });

  it('attaches the content of every file', async () => {
    await sharing.shareFiles({files: [buildFile(), buildFile({name: 'profiles.csv', textChunks: ['c']})]});

    expect(getShareOptions().urls.map(readText)).toEqual(['a,b', 'c']);
  });

  it('percent-encodes spaces and accents in the URL', async () => {
    await shareFile({name: 'João Q4.csv'});

    expect(getShareOptions().url).toMatch(/\/Jo%C3%A3o%20Q4\.csv$/);
  });

  it('replaces reserved characters in the file name', async () => {
    await shareFile({name: 'Q1/Q2#50%?.csv'});

    expect(getShareOptions().url).toMatch(/\/Q1-Q2-50--\.csv$/);
  });

  it('keeps an earlier file of the same name', async () => {
    await shareFile({textChunks: ['first']});
    await shareFile({textChunks: ['second']});

    expect(readText(getShareOptions().url)).toBe('first');
  });

  it('reports a chosen target as not cancelled', async () => {
    expect(await shareFile()).toEqual({isCancelled: false});
  });

  it('reports a cancellation without rejecting', async () => {
    cancelShareSheet();

    expect(await shareFile()).toEqual({isCancelled: true});
  });

  it('shares nothing when a write fails', async () => {
    RNFS.appendFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(shareFile()).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
  });

  it('rejects when the share sheet fails', async () => {
    Share.open.mockRejectedValue(new Error('not_available'));

    await expect(shareFile()).rejects.toThrow('not_available');
  });
});

describe('sharePdf', () => {
  it('attaches the generated document', async () => {
    await sharing.sharePdf(PDF);

    expect(readText(getShareOptions().url)).toBe('PDF of <h1>Report</h1>');
  });

  it.each(['report', 'report.pdf'])('names the file report.pdf for the name "%s"', async name => {
    await sharing.sharePdf({...PDF, name});

    expect(getShareOptions().url).toMatch(/\/report\.pdf$/);
  });

  it('reports a cancellation without rejecting', async () => {
    cancelShareSheet();

    expect(await sharing.sharePdf(PDF)).toEqual({isCancelled: true});
  });

  it('rejects when the conversion fails', async () => {
    generatePDF.mockRejectedValue(new Error('PDF conversion timed out'));

    await expect(sharing.sharePdf(PDF)).rejects.toThrow('timed out');
  });
});

describe('shareText', () => {
  it('opens the share sheet with the message', async () => {
    await sharing.shareText('K7QM4XPD');

    expect(getShareOptions().message).toBe('K7QM4XPD');
  });

  it('reports a cancellation without rejecting', async () => {
    cancelShareSheet();

    expect(await sharing.shareText('K7QM4XPD')).toEqual({isCancelled: true});
  });
});

describe('deleteOldFiles', () => {
  it('deletes shared files and PDFs, and nothing else in the cache', async () => {
    RNFS.bytesByPath.set('/app/cache/other', Buffer.from('other'));
    await shareFile();
    await sharing.sharePdf(PDF);

    await sharing.deleteOldFiles();

    expect([...RNFS.bytesByPath.keys()]).toEqual(['/app/cache/other']);
  });

  it('resolves when nothing has been shared', async () => {
    await expect(sharing.deleteOldFiles()).resolves.toBeUndefined();
  });
});
