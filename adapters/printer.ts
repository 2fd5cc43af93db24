import type { Printer } from '@/services/printer';

import { adoptFile } from './files';
import { sharing } from './sharing';

const A4_IN_POINTS = { width: 595, height: 842 };

export const createPrinter = (): Printer => ({
  async sharePdf(html, path) {
    // Imported on demand to keep the module off the launch path.
    const { printToFileAsync } = await import('expo-print');
    // Without textZoom, Android applies the system font scale and overflows onto a second page.
    const { uri } = await printToFileAsync({ html, ...A4_IN_POINTS, textZoom: 100 });
    // expo-print names the file with a UUID, which the recipient would otherwise see.
    await adoptFile(uri, path);
    await sharing.shareFile(path, 'application/pdf');
  },
});
