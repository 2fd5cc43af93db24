import { printToFileAsync } from 'expo-print';

import type { Printer } from '@/services/printer';

import { adoptFile } from './files';
import { sharing } from './sharing';

const A4_IN_POINTS = { width: 595, height: 842 };

export const createPrinter = (): Printer => ({
  async sharePdf(html, path) {
    // Android would otherwise apply her text size setting, and spill onto a second page.
    const { uri } = await printToFileAsync({ html, ...A4_IN_POINTS, textZoom: 100 });
    // The library names its file with a UUID, which is the name that her accountant would get.
    await adoptFile(uri, path);
    await sharing.shareFile(path, 'application/pdf');
  },
});
