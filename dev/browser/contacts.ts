import type { ContactPick, Contacts } from '@/services/contacts';

import { SAMPLE_CONTACTS } from '../standIns/sampleContacts';
import { launchOptions } from './launchOptions';

/** Stands in for the system's contact picker. */
function showContactPicker(): Promise<ContactPick> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Contact picker';
  dialog.style.cssText = 'display:grid;gap:6px;border:0;border-radius:10px;background:#0f172a';
  const labels = [...SAMPLE_CONTACTS.map(({ name }) => name), 'Cancel'];
  labels.forEach((label, index) => {
    const button = Object.assign(document.createElement('button'), { textContent: label });
    button.style.cssText = 'min-height:44px;padding:0 16px;font:15px system-ui';
    button.onclick = () => dialog.close(String(index));
    dialog.append(button);
  });
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      const card = SAMPLE_CONTACTS[parseInt(dialog.returnValue, 10)];
      resolve(card ? { status: 'picked', card } : { status: 'cancelled' });
    };
  });
}

/** `?contacts=denied` and `?contacts=limited` simulate those answers to the permission prompt. */
export function createBrowserContacts(): Contacts {
  const permission = launchOptions.get('contacts');
  return {
    pickContact: async () => (permission === 'denied' ? { status: 'denied' } : showContactPicker()),
    async readAddressBook() {
      if (permission === 'denied') return { access: 'denied', cards: [] };
      if (permission === 'limited')
        return { access: 'limited', cards: SAMPLE_CONTACTS.slice(0, 3) };
      return { access: 'full', cards: SAMPLE_CONTACTS };
    },
  };
}
