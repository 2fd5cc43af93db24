import { LegendList } from '@legendapp/list/react-native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDrawDistance } from '@/hooks/useDrawDistance';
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
import { type Filter, type Group, GROUP_STYLES, GROUPS } from './groups';
import { buildListItems, getItemKey, type ListItem } from './listItems';
import { PermissionBanner } from './PermissionBanner';

/** LegendList computes a position for every item in `data`, so rows are added page by page. */
const PAGE_SIZE = 100;
const ESTIMATED_ROW_HEIGHT = 90;

interface FollowUpListProps extends RowActions {
  followUps: FollowUps;
  hasDebtors: boolean;
  filter: Filter;
  onFilterChange: (filter: Filter) => void;
  /** Rendered under the heading of the `tomorrow` group. */
  channelPicker: ReactNode;
}

export function FollowUpList(props: FollowUpListProps) {
  const { followUps, hasDebtors, filter, onFilterChange, channelPicker, ...rowActions } = props;
  const { t } = useTranslation();
  const { number } = useFormats();
  const { bottom } = useSafeAreaInsets();
  const drawDistanceProps = useDrawDistance();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const items = useMemo(
    () => buildListItems(followUps, filter, rowLimit),
    [followUps, filter, rowLimit],
  );
  const selectedGroup = GROUPS.find((group) => group === filter);
  const showsDebts = hasDebtors && !selectedGroup;
  const getEmptyNote = (group: Group) =>
    t(`followUps.groups.${group}.nobody`, { days: UPCOMING_BIRTHDAY_DAYS });

  function renderItem({ item }: { item: ListItem }) {
    switch (item.type) {
      case 'entry':
        return <FollowUpRow {...item.entry} {...rowActions} />;
      case 'heading':
        return (
          <View className="pt-4">
            <Section title={t(`followUps.groups.${item.group}.title`)}>
              {item.group === 'tomorrow' && followUps.tomorrow.length > 0 && channelPicker}
            </Section>
          </View>
        );
      case 'emptyNote':
        return (
          <Text size="label" color="muted" className="pt-1">
            {getEmptyNote(item.group)}
          </Text>
        );
      case 'showAll':
        return (
          <Button
            compact
            variant="quiet"
            label={`${t('common.showAll')} (${number(followUps[item.group].length)})`}
            onPress={() => onFilterChange(item.group)}
          />
        );
    }
  }

  const emptyState = (
    <View className="pt-4">
      <EmptyState
        icon={selectedGroup ? GROUP_STYLES[selectedGroup].icon : 'check-all'}
        title={t('followUps.empty.title')}
        message={selectedGroup ? getEmptyNote(selectedGroup) : t('followUps.empty.message')}
      />
    </View>
  );

  return (
    <LegendList
      {...drawDistanceProps}
      data={items}
      extraData={props}
      keyExtractor={getItemKey}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      recycleItems={false}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      onEndReached={() => items.length > rowLimit && setRowLimit(rowLimit + PAGE_SIZE)}
      contentContainerStyle={{ padding: GUTTER, paddingTop: 0, paddingBottom: bottom + GUTTER }}
      ListHeaderComponent={<PermissionBanner className="pt-1" />}
      ListEmptyComponent={showsDebts ? undefined : emptyState}
      ListFooterComponent={<View className="pt-4">{showsDebts && <DebtList />}</View>}
    />
  );
}
