import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import type { Deletion } from '@/rules/client/deleteClient';
import { accountOf } from '@/rules/ledger/closeAccount';
import { lastMethodOf } from '@/rules/ledger/payments';
import { rowsOfClient } from '@/rules/salon/clientRows';
import { futureBookingsOf } from '@/rules/visits';
import type { Client } from '@/types/client';

import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { Text } from '../../common/Text';
import { OptionTile } from '../../common/Tile';
import { Labelled } from '../../form/Labelled';
import { MethodTiles } from '../../ledger/MethodTiles';

interface DeleteClientSheetProps {
  client: Client;
  onDelete: (deletion: Deletion) => unknown;
  onClose: () => void;
}

export function DeleteClientSheet({ client, onDelete, onClose }: DeleteClientSheetProps) {
  const { t } = useTranslation();
  const { money, dateTime } = useFormats();
  const today = useToday();
  const account = useSalon((salon) => accountOf(salon, client.id));
  const bookings = useSalon((salon) => futureBookingsOf(salon, client.id, today));
  const photoCount = useSalon((salon) => rowsOfClient(salon, 'portfolio', client.id).length);
  const [method, setMethod] = useState(useSalon((salon) => lastMethodOf(salon, client.id)));
  const [balance, setBalance] = useState<Deletion['balance']>('return');
  const [keepsPhotos, setKeepsPhotos] = useState(false);
  const balanceLabel = t('clients.delete.balance', { amount: money(account.balance) });

  return (
    <Sheet
      title={t('clients.delete.title', { name: client.name })}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t('clients.delete.confirm')}
          onPress={() => onDelete({ clientId: client.id, balance, method, keepsPhotos })}
        />
      }
    >
      <Text size="label" color="muted">
        {t('clients.delete.message')}
      </Text>
      {bookings[0] && (
        <Banner
          tone="warning"
          icon="calendar-remove-outline"
          message={t('clients.delete.bookings', {
            count: bookings.length,
            first: dateTime(bookings[0].start),
          })}
        />
      )}
      {account.owed > 0 && (
        <Banner
          tone="warning"
          icon="cash-remove"
          message={t('clients.delete.debt', { amount: money(account.owed) })}
        />
      )}
      {account.balance > 0 && (
        <Labelled
          label={balanceLabel}
          hint={
            account.bonus > 0
              ? t('clients.delete.bonus', { amount: money(account.bonus) })
              : undefined
          }
        >
          {account.returnable > 0 && (
            <View role="radiogroup" aria-label={balanceLabel} className="gap-2">
              {(['return', 'fee'] as const).map((option) => (
                <OptionTile
                  key={option}
                  title={t(`clients.delete.${option}`, { amount: money(account.returnable) })}
                  selected={balance === option}
                  onPress={() => setBalance(option)}
                />
              ))}
            </View>
          )}
        </Labelled>
      )}
      {account.returnable > 0 && balance === 'return' && (
        <MethodTiles label={t('clients.delete.returnBy')} value={method} onChange={setMethod} />
      )}
      {photoCount > 0 && (
        <OptionTile
          role="checkbox"
          title={t('clients.delete.photos', { count: photoCount })}
          detail={keepsPhotos ? t('clients.delete.photosKept') : undefined}
          selected={!keepsPhotos}
          onPress={() => setKeepsPhotos(!keepsPhotos)}
        />
      )}
    </Sheet>
  );
}
