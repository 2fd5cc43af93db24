import { LegendList } from '@legendapp/list/react-native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormats } from '@/hooks/useFormats';
import { UPCOMING_BIRTHDAY_DAYS } from '@/rules/followUp/birthdays';
import type { FollowUps } from '@/rules/followUp/followUps';
import { GUTTER } from '@/theme/tokens';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { DebtList } from '../ledger/DebtList';
import { FollowUpRow, type RowActions } from './FollowUpRow';
import { type Group, GROUP_LOOKS, type Line, linesOf } from './groups';
import { PermissionBanner } from './PermissionBanner';

/** The list measures every line that it is given, so it gets them as she scrolls. */
const PAGE = 100;
const ROW_HEIGHT = 90;

interface FollowUpListProps extends RowActions {
  followUps: FollowUps;
  only: Group | undefined;
  onShowOnly: (group: Group) => void;
  /** Goes under the heading of tomorrow's reminders. */
  channelPicker: ReactNode;
}

export function FollowUpList(props: FollowUpListProps) {
  const { followUps, only, onShowOnly, channelPicker, ...actions } = props;
  const { t } = useTranslation();
  const { number } = useFormats();
  const { bottom } = useSafeAreaInsets();
  const [limit, setLimit] = useState(PAGE);
  const lines = useMemo(() => linesOf(followUps, only, limit), [followUps, only, limit]);
  const nobodyIn = (group: Group) =>
    t(`followUps.groups.${group}.nobody`, { days: UPCOMING_BIRTHDAY_DAYS });

  function renderLine({ item: line }: { item: Line }) {
    switch (line.type) {
      case 'person':
        return <FollowUpRow {...line.person} {...actions} />;
      case 'heading':
        return (
          <View className="pt-4">
            <Section title={t(`followUps.groups.${line.group}.title`)}>
              {line.group === 'tomorrow' && line.count > 0 && channelPicker}
            </Section>
          </View>
        );
      case 'nobody':
        return (
          <Text size="label" color="muted" className="pt-1">
            {nobodyIn(line.group)}
          </Text>
        );
      case 'more':
        return (
          <Button
            compact
            variant="quiet"
            label={`${t('common.showAll')} (${number(line.count)})`}
            onPress={() => onShowOnly(line.group)}
          />
        );
    }
  }

  return (
    <LegendList
      data={lines}
      extraData={props}
      keyExtractor={(line) => line.key}
      getItemType={(line) => line.type}
      renderItem={renderLine}
      recycleItems={false}
      estimatedItemSize={ROW_HEIGHT}
      onEndReached={() => lines.length > limit && setLimit(limit + PAGE)}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottom + GUTTER }}
      ListHeaderComponent={<PermissionBanner className="pt-1" />}
      ListEmptyComponent={
        <View className="pt-4">
          <EmptyState
            icon={only ? GROUP_LOOKS[only].icon : 'check-all'}
            title={t('followUps.empty.title')}
            message={only ? nobodyIn(only) : t('followUps.empty.message')}
          />
        </View>
      }
      ListFooterComponent={<View className="pt-4">{!only && <DebtList />}</View>}
    />
  );
}
