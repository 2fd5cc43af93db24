import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColumnRole } from '@/types/import';

import { Badge } from '../../common/Badge';
import { Icon } from '../../common/Icon';
import { RowGroup } from '../../common/Rows';
import { Section } from '../../common/Section';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';

export interface ColumnSummary {
  index: number;
  title: string;
  /** The column's first values, joined into one line. */
  sample: string;
  role?: ColumnRole;
}

interface ColumnSectionProps {
  group: 'included' | 'skipped';
  columns: readonly ColumnSummary[];
  onPress: (column: ColumnSummary) => void;
}

export function ColumnSection({ group, columns, onPress }: ColumnSectionProps) {
  const { t } = useTranslation();
  if (columns.length === 0) return null;
  return (
    <Section title={t(`importer.columns.${group}`)} caption={t(`importer.columns.${group}Caption`)}>
      <RowGroup>
        {columns.map((column) => (
          <Touchable
            key={column.index}
            className="min-h-14 flex-row items-center gap-2 px-3.5 py-2.5"
            onPress={() => onPress(column)}
          >
            <View className="flex-1">
              <Text size="label" numberOfLines={2}>
                {column.title}
              </Text>
              <Text size="caption" color="muted" numberOfLines={1}>
                {column.sample}
              </Text>
            </View>
            {column.role && (
              <View className="max-w-[45%]">
                <Badge tone="gold" label={t(`importer.fields.${column.role}`)} />
              </View>
            )}
            <Icon name="chevron-right" />
          </Touchable>
        ))}
      </RowGroup>
    </Section>
  );
}
