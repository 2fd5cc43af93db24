import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLedger } from '@/hooks/ledger/useLedger';
import { useFormats } from '@/hooks/useFormats';
import { useSalon } from '@/hooks/useSalon';
import {
  type DepositFate,
  depositMethodOf,
  fatesOpenTo,
  releaseDeposit,
} from '@/rules/ledger/deposit';
import type { Booking } from '@/types/booking';

import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { OptionTile } from '../common/Tile';
import { MethodTiles } from './MethodTiles';

export function DepositFateSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { record, undoEntry } = useLedger();
  const [fate, setFate] = useState<DepositFate>(booking.status === 'noShow' ? 'fee' : 'return');
  const [method, setMethod] = useState(useSalon((salon) => depositMethodOf(salon, booking)));
  const title = `${t('ledger.entries.deposit')} · ${money(booking.deposit ?? 0)}`;

  async function decide() {
    const decision = { bookingId: booking.id, fate, method };
    if (await record(releaseDeposit, decision, t(`ledger.deposit.${fate}.done`), undoEntry))
      onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t(`ledger.deposit.${fate}.title`)} onPress={decide} />}
    >
      <View role="radiogroup" aria-label={title} className="gap-2">
        {fatesOpenTo(booking).map((each) => (
          <OptionTile
            key={each}
            title={t(`ledger.deposit.${each}.title`)}
            detail={t(`ledger.deposit.${each}.detail`)}
            selected={each === fate}
            onPress={() => setFate(each)}
          />
        ))}
      </View>
      {fate === 'return' && (
        <MethodTiles label={t('ledger.handedBackBy')} value={method} onChange={setMethod} />
      )}
    </Sheet>
  );
}
