import { clsx } from 'clsx';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PAYMENT_METHODS } from '@/constants/money';
import { useFormats } from '@/hooks/useFormats';
import { useIsLargeText } from '@/hooks/useIsLargeText';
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
  label: string;
  value: PaymentMethod;
  onChange: (method: PaymentMethod) => void;
}

interface MethodRadioGroupProps extends MethodTilesProps {
  /** A non-zero amount replaces its method's icon, so the tiles keep their height. */
  amounts?: Record<PaymentMethod, number>;
}

/** `label` is only the accessible name here; `MethodTiles` also renders it. */
export function MethodRadioGroup({ label, value, amounts, onChange }: MethodRadioGroupProps) {
  const { t } = useTranslation();
  const { money } = useFormats();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {PAYMENT_METHODS.map((method) => (
        <Tile
          key={method}
          selected={method === value}
          // Equal widths would split a long label mid-word at a large font scale.
          className={clsx('items-center justify-end px-1 py-1.5', isLargeText ? 'grow' : 'flex-1')}
          onPress={() => onChange(method)}
        >
          {amounts?.[method] ? (
            <Text
              bold
              size="caption"
              color="gold"
              className="py-0.5 text-center"
              maxFontSizeMultiplier={1.5}
            >
              {money(amounts[method])}
            </Text>
          ) : (
            <Icon name={METHOD_ICONS[method]} color={method === value ? 'gold' : 'muted'} />
          )}
          <Text
            bold={method === value}
            size="caption"
            className="text-center"
            maxFontSizeMultiplier={1.5}
          >
            {t(`common.methods.${method}`)}
          </Text>
        </Tile>
      ))}
    </View>
  );
}

export function MethodTiles(props: MethodTilesProps) {
  return (
    <Labelled label={props.label}>
      <MethodRadioGroup {...props} />
    </Labelled>
  );
}

export function MethodField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { control, name, label } = props;
  const { field } = useController({ control, name });
  return <MethodTiles label={label} value={field.value} onChange={field.onChange} />;
}
