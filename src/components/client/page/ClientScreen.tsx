import { router, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/hooks/useFeedback';
import { usePerform } from '@/hooks/usePerform';
import { useRow } from '@/hooks/useSalon';
import { useTrailingValue } from '@/hooks/useTrailingValue';
import { deleteClient, type Deletion } from '@/rules/client/deleteClient';

import { Button } from '../../common/Button';
import { RhythmHint } from '../../gap/RhythmHint';
import { goBack } from '../../layout/goBack';
import { MissingScreen } from '../../layout/MissingScreen';
import { Screen } from '../../layout/Screen';
import { ClientWallet } from '../../ledger/ClientWallet';
import { ClientNails } from '../../nails/ClientNails';
import { ClientPhotos } from '../../portfolio/ClientPhotos';
import { CautionBand } from '../CautionBand';
import { AboutClient } from './AboutClient';
import { ManageClient } from './ManageClient';
import { NextBookings } from './NextBookings';
import { ProfileCard } from './ProfileCard';
import { RecentHistory } from './RecentHistory';

export function ClientScreen() {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const perform = usePerform();
  const client = useRow('clients', useLocalSearchParams<{ id: string }>().id);
  const [isDeleting, setIsDeleting] = useState(false);
  // False in the first render, so that the sections below the fold do not delay the first paint.
  const showsMiddleSections = useDeferredValue(true, false);
  const showsAllSections = useTrailingValue(showsMiddleSections);

  async function handleDelete(deletion: Deletion) {
    setIsDeleting(true);
    await perform(deleteClient, deletion);
    showSuccess(t('clients.delete.done'));
    goBack();
  }

  // The row is removed before navigation completes; `isDeleting` avoids a flash of "Not found".
  if (!client) return isDeleting ? null : <MissingScreen />;
  const book = () => router.push({ pathname: '/booking/new', params: { clientId: client.id } });
  return (
    <Screen
      title={client.name}
      footer={<Button icon="calendar-plus" label={t('clients.page.book')} onPress={book} />}
    >
      <CautionBand client={client} />
      <ProfileCard client={client} />
      <NextBookings clientId={client.id} />
      <AboutClient client={client} />
      {showsMiddleSections && (
        <>
          <RhythmHint client={client} />
          <ClientNails client={client} />
        </>
      )}
      {showsAllSections && (
        <>
          <RecentHistory clientId={client.id} />
          <ClientWallet client={client} />
          <ClientPhotos client={client} />
          <ManageClient client={client} onDelete={handleDelete} />
        </>
      )}
    </Screen>
  );
}
