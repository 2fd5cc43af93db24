import type { Printer } from '@/services/printer';

import { showOnPhonePanel } from './phonePanel';

/** A browser makes a PDF through its print dialog. */
export function createBrowserPrinter(): Printer {
  const frame = Object.assign(document.createElement('iframe'), { name: 'print', hidden: true });
  return {
    async sharePdf(html, path) {
      frame.remove();
      await new Promise((onload) => {
        document.body.append(Object.assign(frame, { srcdoc: html, onload }));
      });
      showOnPhonePanel('Share sheet (print, then save as PDF)', path.replace(/.*\//, ''));
      frame.contentWindow?.print();
    },
  };
}
