import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { readContact } from '@/store/importThunks';
import type { Client } from '@/types/client';

import { Button } from '../common/Button';
import { ContactsAccessBanner } from './ContactsAccessBanner';

interface ContactPickButtonProps {
  onPicked: (details: Pick<Client, 'name' | 'reading' | 'phone' | 'birthday'>) => void;
}

export function ContactPickButton({ onPicked }: ContactPickButtonProps) {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const { showError } = useFeedback();
  const dispatch = useAppDispatch();
  const [isDenied, setIsDenied] = useState(false);

  async function pickContact() {
    const pick = await contacts.pickContact();
    setIsDenied(pick.status === 'denied');
    if (pick.status !== 'picked') return;
    const details = await dispatch(readContact(pick.card));
    if (details) onPicked(details);
    else showError(t('importer.contacts.noName'));
  }

  return (
    <>
      <Button
        compact
        variant="tinted"
        icon="contacts-outline"
        label={t('importer.contacts.pick')}
        onPress={pickContact}
      />
      {isDenied && <ContactsAccessBanner access="denied" />}
    </>
  );
}
