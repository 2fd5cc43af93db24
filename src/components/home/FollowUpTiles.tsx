import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFollowUps } from '@/hooks/followUp/useFollowUps';
import { useFormats } from '@/hooks/useFormats';
import { someNames } from '@/i18n/reminderText';
import { shadows } from '@/theme/tokens';

import { IconWell } from '../common/IconWell';
import { ListRow, RowGroup } from '../common/Rows';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { type Group, GROUP_STYLES } from '../followUp/groups';

const openFollowUps = (group: Group) => router.push(`/follow-ups?show=${group}`);

interface CountTileProps {
  group: 'overdue' | 'birthdays';
  count: number;
  detail: string;
}

function CountTile({ group, count, detail }: CountTileProps) {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { icon, tone } = GROUP_STYLES[group];
  return (
    <Touchable
      className="flex-1 gap-1.5 rounded-card border border-line bg-card p-3"
      style={shadows.card}
      onPress={() => openFollowUps(group)}
    >
      <View className="flex-row items-center gap-2.5">
        <IconWell icon={icon} tone={count > 0 ? tone : 'neutral'} size={34} />
        <Text bold size="title" color={count > 0 ? 'main' : 'muted'} maxFontSizeMultiplier={1.4}>
          {number(count)}
        </Text>
      </View>
      <View>
        <Text bold size="label">
          {t(`home.${group}.title`)}
        </Text>
        <Text size="caption" color="muted" numberOfLines={2}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

export function FollowUpTiles() {
  const { t } = useTranslation();
  const { shortDate } = useFormats();
  const { overdue, birthdays, birthdaysToday, tomorrow } = useFollowUps();
  const [nextBirthday] = birthdays;
  const toRemind = tomorrow.filter(({ booking }) => !booking.remindedAt);

  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2.5">
        <CountTile
          group="overdue"
          count={overdue.length}
          detail={t(overdue.length > 0 ? 'home.overdue.some' : 'followUps.empty.title')}
        />
        <CountTile
          group="birthdays"
          count={birthdaysToday.length}
          detail={
            someNames(birthdaysToday) ||
            (nextBirthday
              ? t('home.birthdays.next', { date: shortDate(nextBirthday.day) })
              : t('home.birthdays.none'))
          }
        />
      </View>
      {toRemind.length > 0 && (
        <RowGroup>
          <ListRow
            {...GROUP_STYLES.tomorrow}
            title={t('home.toRemind', { count: toRemind.length })}
            onPress={() => openFollowUps('tomorrow')}
          />
        </RowGroup>
      )}
    </View>
  );
}
