import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NAILS } from '@/constants/nails';
import type { NailEditor } from '@/hooks/nails/useNailEditor';

import { Chip } from '../common/Chip';
import { Segments } from '../common/Segments';
import { Text } from '../common/Text';
import { ColorPanel } from './ColorPanel';
import { formatNailNames } from './nailWords';
import { ShapePanel } from './ShapePanel';
import { TroublePanel } from './TroublePanel';

const TOOLS = ['color', 'shape', 'trouble'] as const;

export function NailTools({ editor }: { editor: NailEditor }) {
  const { t } = useTranslation();
  const [tool, setTool] = useState<(typeof TOOLS)[number]>('color');
  const { set, selected, targetNails } = editor;
  const tapped = NAILS.filter((_, position) => selected.includes(position));
  const hasTapped = tapped.length > 0;
  return (
    <>
      <View className="gap-1">
        <View className="flex-row items-center gap-2.5">
          <Chip
            role="checkbox"
            label={t('nails.allTen')}
            selected={!hasTapped}
            onPress={editor.selectAll}
          />
          <Text
            size="caption"
            bold={hasTapped}
            color={hasTapped ? 'main' : 'muted'}
            className="flex-1"
            numberOfLines={2}
          >
            {hasTapped ? formatNailNames(t, tapped) : t('nails.tapHint')}
          </Text>
        </View>
        <Segments
          label={t('nails.title')}
          options={TOOLS.map((value) => ({ value, label: t(`nails.tools.${value}`) }))}
          value={tool}
          onChange={setTool}
        />
      </View>
      {tool === 'color' && <ColorPanel editor={editor} />}
      {tool === 'shape' && <ShapePanel set={set} onCut={editor.cut} />}
      {tool === 'trouble' && (
        <TroublePanel nails={hasTapped ? targetNails : []} onMark={editor.mark} />
      )}
    </>
  );
}
