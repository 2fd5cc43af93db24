import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCallPhone } from '@/hooks/client/useCallPhone';
import { useFeedback } from '@/hooks/useFeedback';
import type { Client } from '@/types/client';

import { ActionWell } from '../../common/ActionWell';
import { TopUpSheet } from '../../ledger/TopUpSheet';
import { MessageSheet } from '../../message/MessageSheet';

export function ClientActions({ client }: { client: Client }) {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const { showError } = useFeedback();
  const [sheet, setSheet] = useState<'message' | 'topUp'>();
  const close = () => setSheet(undefined);
  const edit = () => router.push(`/client/${client.id}/edit`);

  function callClient() {
    if (client.phone) return callPhone(client.phone);
    return showError(t('clients.page.noPhone'), { label: t('common.add'), onPress: edit });
  }

  return (
    <View className="flex-row">
      <ActionWell
        icon="phone-outline"
        tone="success"
        label={t('clients.page.call')}
        onPress={callClient}
      />
      <ActionWell
        icon="message-text-outline"
        tone="info"
        label={t('messages.action')}
        onPress={() => setSheet('message')}
      />
      <ActionWell
        icon="wallet-plus-outline"
        label={t('clients.page.topUp')}
        onPress={() => setSheet('topUp')}
      />
      <ActionWell icon="pencil-outline" tone="neutral" label={t('common.edit')} onPress={edit} />
      {sheet === 'message' && <MessageSheet client={client} onClose={close} />}
      {sheet === 'topUp' && <TopUpSheet client={client} onClose={close} />}
    </View>
  );
}
