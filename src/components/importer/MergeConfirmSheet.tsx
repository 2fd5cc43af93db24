import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFieldLabels } from '@/hooks/importer/useFieldLabels';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormats } from '@/hooks/useFormats';
import { usePerform } from '@/hooks/usePerform';
import { useAppStore } from '@/hooks/useStore';
import { getMergeTotals, mergeClients } from '@/rules/merge/mergeClients';
import type { Client } from '@/types/client';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { OptionTile } from '../common/Tile';
import { Labelled } from '../form/Labelled';

interface MergeConfirmSheetProps {
  kept: Client;
  other: Client;
  onClose: () => void;
}

const TotalRow = ({ title, value }: { title: string; value: string }) => (
  <View accessible className="flex-row flex-wrap justify-between gap-x-3">
    <Text size="label" color="muted">
      {title}
    </Text>
    <Text bold size="label">
      {value}
    </Text>
  </View>
);

export function MergeConfirmSheet({ kept, other, onClose }: MergeConfirmSheetProps) {
  const { t } = useTranslation();
  const { money, number } = useFormats();
  const { showError, showSuccess } = useFeedback();
  const perform = usePerform();
  const store = useAppStore();
  const labels = useFieldLabels();
  const ids = { keptId: kept.id, otherId: other.id };
  const [primaryId, setPrimaryId] = useState(kept.id);
  // Computed once, because the store already holds the merged client while the save is pending.
  const [totals] = useState(() => {
    const { salon, now } = store.getState();
    return getMergeTotals(salon, ids, now);
  });

  async function confirmMerge() {
    const outcome = await perform(mergeClients, { ...ids, primaryId, labels });
    if (outcome.ok) {
      showSuccess(t('importer.merge.done'));
      onClose();
    } else if (outcome.refusal.code === 'tooLong') showError(t('importer.merge.tooLong'));
    else showError(t('common.errors.missing'));
  }

  return (
    <Sheet
      title={t('importer.merge.title')}
      onClose={onClose}
      footer={
        <Button icon="call-merge" label={t('importer.merge.confirm')} onPress={confirmMerge} />
      }
    >
      <Labelled label={t('importer.merge.primary')} hint={t('importer.merge.primaryHint')}>
        <View role="radiogroup" aria-label={t('importer.merge.primary')} className="gap-2">
          {[kept, other].map(({ id, name, phone }) => (
            <OptionTile
              key={id}
              title={name}
              detail={phone ?? t('clients.page.noPhone')}
              selected={id === primaryId}
              onPress={() => setPrimaryId(id)}
            />
          ))}
        </View>
      </Labelled>
      <Labelled label={t('importer.merge.result')}>
        <Card className="gap-2">
          <TotalRow title={t('clients.page.visits')} value={number(totals.visitCount)} />
          <TotalRow title={labels.balance} value={money(totals.balance)} />
          {totals.debt > 0 && (
            <TotalRow title={t('ledger.debt.title')} value={money(totals.debt)} />
          )}
          <TotalRow title={labels.stamps} value={`${totals.stampCount}/${totals.stampTarget}`} />
          {totals.newRewardCount > 0 && (
            <TotalRow title={t('importer.merge.rewards')} value={number(totals.newRewardCount)} />
          )}
        </Card>
      </Labelled>
      <Banner tone="warning" icon="alert-outline" message={t('importer.merge.resultHint')} />
    </Sheet>
  );
}
