import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EXPENSE_CATEGORIES } from '@/constants/money';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Tile } from '../common/Tile';
import type { FieldProps } from '../form/fieldProps';
import { Labelled } from '../form/Labelled';
import { EXPENSE_ICONS } from './categoryIcons';

export function CategoryField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <Labelled label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {EXPENSE_CATEGORIES.map((category) => {
          const isSelected = category === field.value;
          const title = t(`expenses.categories.${category}`);
          return (
            <Tile
              key={category}
              aria-label={title}
              selected={isSelected}
              className="grow basis-2/5 flex-row items-center gap-2 px-3 py-2"
              onPress={() => field.onChange(category)}
            >
              <Icon name={EXPENSE_ICONS[category]} color={isSelected ? 'gold' : 'muted'} />
              <Text bold={isSelected} size="label" className="flex-1">
                {title}
              </Text>
            </Tile>
          );
        })}
      </View>
    </Labelled>
  );
}
