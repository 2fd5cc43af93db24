import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import type { PreviewGroups } from '@/rules/import/previewRows';
import { sumBy } from '@/utils/sum';

import { Text } from '../../common/Text';
import { Tile } from '../../common/Tile';

const GROUPS = [
  { group: 'new', color: 'success' },
  { group: 'duplicate', color: 'info' },
  { group: 'problem', color: 'danger' },
] as const;

interface GroupTilesProps {
  groups: PreviewGroups;
  value: keyof PreviewGroups;
  onChange: (group: keyof PreviewGroups) => void;
}

/** The row count of each group, and what the import does with the selected group. */
export function GroupTiles({ groups, value, onChange }: GroupTilesProps) {
  const { t } = useTranslation();
  const { money, number } = useFormats();

  function getCaption(): string | undefined {
    if (groups[value].length === 0) return undefined;
    if (value !== 'new') return t(`importer.preview.${value}Caption`);
    const total = sumBy(groups.new, ({ client }) => client.balance ?? 0);
    return total > 0 ? t('importer.preview.balanceCaption', { amount: money(total) }) : undefined;
  }
  const caption = getCaption();

  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label={t('importer.steps.preview')} className="flex-row gap-2">
        {GROUPS.map(({ group, color }) => {
          const label = t(`importer.preview.groups.${group}`);
          const count = groups[group].length;
          return (
            <Tile
              key={group}
              aria-label={`${number(count)} ${label}`}
              className="flex-1 items-center px-1 py-2"
              selected={group === value}
              onPress={() => onChange(group)}
            >
              <Text
                bold
                size="title"
                color={count > 0 ? color : 'muted'}
                maxFontSizeMultiplier={1.3}
              >
                {number(count)}
              </Text>
              <Text
                bold={group === value}
                size="caption"
                className="text-center"
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </Tile>
          );
        })}
      </View>
      {!!caption && (
        <Text size="caption" color="muted">
          {caption}
        </Text>
      )}
    </View>
  );
}
