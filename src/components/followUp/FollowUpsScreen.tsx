import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHANNELS } from '@/constants/messages';
import { useFollowUps } from '@/hooks/followUp/useFollowUps';
import { useQuickReminder } from '@/hooks/message/useQuickReminder';
import { useFormats } from '@/hooks/useFormats';
import { useSalonParts } from '@/hooks/useSalon';
import { debtorsIn } from '@/rules/ledger/debts';
import type { MessageKind } from '@/types/message';

import { Chip, ChipRow } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Segments } from '../common/Segments';
import { Screen } from '../layout/Screen';
import { CHANNEL_ICONS } from '../message/icons';
import { MessageSheet } from '../message/MessageSheet';
import { FollowUpList } from './FollowUpList';
import { type Filter, FILTERS, type Group, GROUPS } from './groups';
import type { FollowUpEntry } from './listItems';

const MESSAGE_KIND_BY_GROUP: Record<Group, MessageKind> = {
  overdue: 'revisit',
  birthdays: 'birthday',
  tomorrow: 'reminder',
};

const setFilter = (show: Filter) => router.setParams({ show });

/** `show` is the route parameter that selects a filter; an unknown value selects `all`. */
export function FollowUpsScreen({ show }: { show?: string }) {
  const { t } = useTranslation();
  const { number } = useFormats();
  const followUps = useFollowUps();
  const ledger = useSalonParts('payments', 'receipts');
  const debtorCount = useMemo(() => debtorsIn(ledger).length, [ledger]);
  const { channel, chooseChannel, remind } = useQuickReminder();
  const [recipient, setRecipient] = useState<FollowUpEntry>();
  const filter = FILTERS.find((value) => value === show) ?? 'all';

  const renderChip = (value: Filter, label: string, count = 0) => (
    <Chip
      key={value}
      label={count > 0 ? `${label} ${number(count)}` : label}
      selected={value === filter}
      onPress={() => setFilter(value)}
    />
  );
  const actions = (
    <>
      <IconButton
        icon="text-box-edit-outline"
        tone="neutral"
        label={t('messages.templates.title')}
        onPress={() => router.push('/templates')}
      />
      <IconButton
        icon="bell-cog-outline"
        tone="neutral"
        label={t('followUps.reminder.title')}
        onPress={() => router.push('/reminder')}
      />
    </>
  );
  const channelPicker = (
    <Segments
      label={t('followUps.sendBy')}
      value={channel}
      onChange={chooseChannel}
      options={CHANNELS.map((value) => ({
        value,
        label: t(`followUps.channels.${value}`),
        icon: CHANNEL_ICONS[value],
      }))}
    />
  );

  return (
    <Screen title={t('followUps.title')} actions={actions} scrolls={false}>
      <View role="radiogroup" aria-label={t('followUps.title')} className="px-4 pb-1 pt-2">
        <ChipRow>
          {renderChip('all', t('common.all'))}
          {GROUPS.map((group) =>
            renderChip(group, t(`followUps.groups.${group}.chip`), followUps[group].length),
          )}
          {(debtorCount > 0 || filter === 'owed') &&
            renderChip('owed', t('followUps.owed'), debtorCount)}
        </ChipRow>
      </View>
      <FollowUpList
        key={filter}
        followUps={followUps}
        hasDebtors={debtorCount > 0}
        filter={filter}
        channelPicker={channelPicker}
        onFilterChange={setFilter}
        onMessage={setRecipient}
        onRemind={remind}
      />
      {recipient && (
        <MessageSheet
          client={recipient.client}
          kind={MESSAGE_KIND_BY_GROUP[recipient.group]}
          booking={recipient.group === 'tomorrow' ? recipient.booking : undefined}
          onClose={() => setRecipient(undefined)}
        />
      )}
    </Screen>
  );
}
