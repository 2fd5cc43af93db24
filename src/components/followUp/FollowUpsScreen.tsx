import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHANNELS } from '@/constants/messages';
import { useFollowUps } from '@/hooks/followUp/useFollowUps';
import { useQuickReminder } from '@/hooks/message/useQuickReminder';
import { useFormats } from '@/hooks/useFormats';
import type { MessageKind } from '@/types/message';

import { Chip, ChipRow } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { Segments } from '../common/Segments';
import { Screen } from '../layout/Screen';
import { CHANNEL_ICONS } from '../message/icons';
import { MessageSheet } from '../message/MessageSheet';
import { FollowUpList } from './FollowUpList';
import { type Group, GROUPS, type Person } from './groups';

const TEMPLATES: Record<Group, MessageKind> = {
  overdue: 'revisit',
  birthdays: 'birthday',
  tomorrow: 'reminder',
};

const showOnly = (show: Group | 'all') => router.setParams({ show });

/** `show` names the one group to list in full; anything else shows them all in brief. */
export function FollowUpsScreen({ show }: { show?: string }) {
  const { t } = useTranslation();
  const { number } = useFormats();
  const followUps = useFollowUps();
  const { channel, chooseChannel, remind } = useQuickReminder();
  const [recipient, setRecipient] = useState<Person>();
  const only = GROUPS.find((group) => group === show);

  const actions = (
    <>
      <IconButton
        icon="text-box-edit-outline"
        label={t('messages.templates.title')}
        onPress={() => router.push('/templates')}
      />
      <IconButton
        icon="bell-cog-outline"
        label={t('followUps.reminder.title')}
        className="-mx-2"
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
        label: value === 'sms' ? t('followUps.sms') : t(`messages.send.${value}`),
        icon: CHANNEL_ICONS[value],
      }))}
    />
  );

  return (
    <Screen
      title={t('followUps.title')}
      icon="account-heart-outline"
      actions={actions}
      scrolls={false}
    >
      <View role="radiogroup" aria-label={t('followUps.title')} className="px-4 pb-1 pt-2">
        <ChipRow>
          <Chip label={t('common.all')} selected={!only} onPress={() => showOnly('all')} />
          {GROUPS.map((group) => (
            <Chip
              key={group}
              label={`${t(`followUps.groups.${group}.chip`)} ${number(followUps[group].length)}`}
              selected={group === only}
              onPress={() => showOnly(group)}
            />
          ))}
        </ChipRow>
      </View>
      <FollowUpList
        key={only}
        followUps={followUps}
        only={only}
        channelPicker={channelPicker}
        onShowOnly={showOnly}
        onMessage={setRecipient}
        onRemind={remind}
      />
      {recipient && (
        <MessageSheet
          client={recipient.client}
          kind={TEMPLATES[recipient.group]}
          booking={recipient.group === 'tomorrow' ? recipient.booking : undefined}
          onClose={() => setRecipient(undefined)}
        />
      )}
    </Screen>
  );
}
