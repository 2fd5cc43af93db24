import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TEXT_LIMITS } from '@/constants/limits';
import type { NailEditor } from '@/hooks/nails/useNailEditor';
import { useSalonParts } from '@/hooks/useSalon';
import { polishKey, recentPolishes } from '@/rules/nails/sets';
import { SWATCH_NAMES, SWATCHES } from '@/theme/nailColors';

import { ChipRow } from '../common/Chip';
import { Text } from '../common/Text';
import { Tile } from '../common/Tile';
import { Input } from '../form/Input';
import { Labelled } from '../form/Labelled';
import { ColorDot } from './ColorDot';
import { describePolish } from './nailWords';
import { Swatch } from './Swatch';

function RecentPolishes({ editor }: { editor: NailEditor }) {
  const { t } = useTranslation();
  const salon = useSalonParts('nailCharts');
  const recent = useMemo(() => recentPolishes(salon), [salon]);
  if (recent.length === 0) return null;
  return (
    <View role="radiogroup" aria-label={t('nails.recent')}>
      <ChipRow>
        {recent.map((polish) => (
          <Tile
            key={polishKey(polish)}
            aria-label={describePolish(t, polish)}
            selected={editor.targetNails.every((nail) => polishKey(nail) === polishKey(polish))}
            className="flex-row items-center gap-2 px-2.5"
            onPress={() => editor.paint(polish)}
          >
            <ColorDot color={polish.color} size={22} />
            <Text size="caption">{polish.code}</Text>
          </Tile>
        ))}
      </ChipRow>
    </View>
  );
}

export function ColorPanel({ editor }: { editor: NailEditor }) {
  const { t } = useTranslation();
  const nails = editor.targetNails;
  const firstCode = nails[0]?.code;
  const code = nails.every((nail) => nail.code === firstCode) ? firstCode : undefined;

  return (
    <>
      <RecentPolishes editor={editor} />
      <View role="radiogroup" aria-label={t('nails.tools.color')} className="flex-row flex-wrap">
        {[undefined, ...SWATCH_NAMES].map((name) => {
          const color = name && SWATCHES[name];
          return (
            <View key={name ?? 'bare'} className="w-[14.28%] items-center">
              <Swatch
                label={name ? t(`nails.colors.${name}`) : t('nails.bare')}
                color={color}
                selected={nails.every((nail) => nail.color === color)}
                onPress={() => editor.setColor(color)}
              />
            </View>
          );
        })}
      </View>
      <Labelled label={t('nails.code')}>
        <Input
          aria-label={t('nails.code')}
          placeholder={t('nails.codeExample')}
          value={code ?? ''}
          maxLength={TEXT_LIMITS.tag}
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={editor.setCode}
        />
      </Labelled>
    </>
  );
}
