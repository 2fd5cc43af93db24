import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PAYMENT_METHODS } from '@/constants/money';
import type { PaymentMethod } from '@/types/ledger';

import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Tile } from '../common/Tile';
import type { FieldProps } from '../form/fieldProps';
import { Labelled } from '../form/Labelled';

export const METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash',
  card: 'credit-card-outline',
  transfer: 'bank-outline',
};

interface MethodTilesProps {
  /** "Paid by" unless given. */
  label?: string;
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

export function MethodTiles({ label, value, onChange }: MethodTilesProps) {
  const { t } = useTranslation();
  const heading = label ?? t('ledger.paidBy');
  return (
    <Labelled label={heading}>
      <View role="radiogroup" aria-label={heading} className="flex-row gap-2">
        {PAYMENT_METHODS.map((method) => (
          <Tile
            key={method}
            aria-label={t(`common.methods.${method}`)}
            selected={method === value}
            className="flex-1 items-center gap-0.5 px-1 py-2"
            onPress={() => onChange(method)}
          >
            <Icon
              name={METHOD_ICONS[method]}
              size={22}
              color={method === value ? 'gold' : 'muted'}
            />
            <Text bold={method === value} size="caption" className="text-center">
              {t(`common.methods.${method}`)}
            </Text>
          </Tile>
        ))}
      </View>
    </Labelled>
  );
}

export function MethodField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { control, name, label } = props;
  const { field } = useController({ control, name });
  return <MethodTiles label={label} value={field.value} onChange={field.onChange} />;
}
