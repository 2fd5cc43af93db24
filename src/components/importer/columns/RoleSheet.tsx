import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COLUMN_ROLES } from '@/constants/import';
import type { ColumnRole } from '@/types/import';

import { Sheet } from '../../common/Sheet';
import { Text } from '../../common/Text';
import { Tile } from '../../common/Tile';
import type { ColumnSummary } from './ColumnSection';

interface RoleSheetProps {
  column: ColumnSummary;
  /** `role` is undefined when the column is left out. */
  onSelect: (role?: ColumnRole) => unknown;
  onClose: () => void;
}

export function RoleSheet({ column, onSelect, onClose }: RoleSheetProps) {
  const { t } = useTranslation();

  function selectRole(role?: ColumnRole) {
    onClose();
    return onSelect(role);
  }

  return (
    <Sheet title={column.title} layout="tall" onClose={onClose}>
      <Text size="label" color="muted" numberOfLines={2}>
        {column.sample}
      </Text>
      <View role="radiogroup" aria-label={column.title} className="flex-row flex-wrap gap-2">
        {[undefined, ...COLUMN_ROLES].map((role) => (
          <Tile
            key={role ?? 'skip'}
            className={`grow justify-center px-3 py-2 ${role ? 'w-[45%]' : 'w-full'}`}
            selected={role === column.role}
            onPress={() => selectRole(role)}
          >
            <Text size="label" bold={role === column.role} className="text-center">
              {role ? t(`importer.fields.${role}`) : t('importer.columns.skip')}
            </Text>
          </Tile>
        ))}
      </View>
    </Sheet>
  );
}
