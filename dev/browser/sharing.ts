import type { Sharing } from '@/services/sharing';

import { blobAt } from './files';
import { showOnPhonePanel } from './phonePanel';

async function copyAndShow(title: string, text: string) {
  showOnPhonePanel(title, text);
  // The panel has shown it even where the browser withholds the clipboard.
  await navigator.clipboard?.writeText(text).catch(() => undefined);
}

export const sharing: Sharing = {
  async shareText(text) {
    await copyAndShow('Share sheet (copied)', text);
    return true;
  },
  async shareFile(path, type) {
    const download = path.slice(path.lastIndexOf('/') + 1);
    const href = URL.createObjectURL(new Blob([await blobAt(path)], { type }));
    Object.assign(document.createElement('a'), { href, download }).click();
    showOnPhonePanel('Share sheet (downloaded)', download);
  },
  async composeSms(phone, text) {
    await copyAndShow(`SMS to ${phone}`, text);
    return 'opened';
  },
  copyText: (text) => copyAndShow('Clipboard', text),
};
