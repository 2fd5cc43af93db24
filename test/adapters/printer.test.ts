import { printToFileAsync } from 'expo-print';

import { adoptFile } from '../../adapters/files';
import { createPrinter } from '../../adapters/printer';
import { sharing } from '../../adapters/sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('../../adapters/files', () => ({ adoptFile: jest.fn() }));
jest.mock('../../adapters/sharing', () => ({ sharing: { shareFile: jest.fn() } }));

const HTML = '<!doctype html><p>Statement</p>';
const PRINTED_URI = 'file:///cache/Print/5f0c.pdf';
const EXPORT_PATH = 'cache/exports/topcoat-2027-03-10.pdf';

const sharePdf = () => createPrinter().sharePdf(HTML, EXPORT_PATH);

beforeEach(() => {
  printToFileAsync.mockReset().mockResolvedValue({ uri: PRINTED_URI, numberOfPages: 1 });
  adoptFile.mockReset();
  sharing.shareFile.mockReset();
});

test('prints on A4 instead of the default US Letter', async () => {
  await sharePdf();
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: HTML, width: 595, height: 842 }),
  );
});

test('ignores the system text size', async () => {
  await sharePdf();
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
});

test('shares the PDF under the requested file name', async () => {
  await sharePdf();
  expect(adoptFile).toHaveBeenCalledWith(PRINTED_URI, EXPORT_PATH);
  expect(sharing.shareFile).toHaveBeenCalledWith(EXPORT_PATH, 'application/pdf');
});

test('rejects without sharing when rendering fails', async () => {
  printToFileAsync.mockRejectedValue(new Error('PDF not rendered'));
  await expect(sharePdf()).rejects.toThrow('PDF not rendered');
  expect(sharing.shareFile).not.toHaveBeenCalled();
});

test('rejects without sharing an earlier export when the move fails', async () => {
  adoptFile.mockRejectedValue(new Error('No space left on device'));
  await expect(sharePdf()).rejects.toThrow('No space left on device');
  expect(sharing.shareFile).not.toHaveBeenCalled();
});

test('rejects when the share sheet cannot open', async () => {
  sharing.shareFile.mockRejectedValue(new Error('Another share request is in progress'));
  await expect(sharePdf()).rejects.toThrow('Another share request is in progress');
});
