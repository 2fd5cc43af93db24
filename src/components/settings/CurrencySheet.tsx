import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Currency, CURRENCY_CODES } from '@/constants/currencies';

import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { OptionTile } from '../common/Tile';

interface CurrencySheetProps {
  value: Currency;
  onChoose: (currency: Currency) => unknown;
  onClose: () => void;
}

export function CurrencySheet({ value, onChoose, onClose }: CurrencySheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('settings.currency.title')} layout="tall" onClose={onClose}>
      <View role="radiogroup" aria-label={t('settings.currency.title')} className="gap-2">
        {[...new Set([value, ...CURRENCY_CODES])].map((code) => (
          <OptionTile
            key={code}
            title={t(`currencies.${code}`)}
            trailing={<Text color="muted">{code}</Text>}
            selected={code === value}
            onPress={() => onChoose(code)}
          />
        ))}
      </View>
    </Sheet>
  );
}
