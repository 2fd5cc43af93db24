import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Currency } from '@/constants/currencies';

import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Wordmark } from '../common/Wordmark';
import { inputBox } from '../form/Input';
import { Labelled } from '../form/Labelled';
import { CurrencySheet } from '../settings/CurrencySheet';
import { LanguageTiles } from '../settings/LanguageTiles';

interface WelcomeStepProps {
  steps: ReactNode;
  currency: Currency;
  onCurrencyChange: (currency: Currency) => void;
}

export function WelcomeStep({ steps, currency, onCurrencyChange }: WelcomeStepProps) {
  const { t } = useTranslation();
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);
  const currencyName = t(`currencies.${currency}`);
  return (
    <View className="w-full max-w-84 gap-4 self-center">
      <Wordmark caption={t('onboarding.tagline')} />
      <Card className="gap-3">
        {steps}
        <Labelled label={t('settings.language')}>
          <LanguageTiles />
        </Labelled>
        <Labelled label={t('settings.currency.title')}>
          <Touchable
            aria-label={`${t('settings.currency.title')}, ${currencyName} ${currency}`}
            className={inputBox()}
            onPress={() => setIsChoosingCurrency(true)}
          >
            <Text className="flex-1">{currencyName}</Text>
            <Text color="muted">{currency}</Text>
            <Icon name="chevron-down" />
          </Touchable>
        </Labelled>
      </Card>
      {isChoosingCurrency && (
        <CurrencySheet
          value={currency}
          onChoose={(chosen) => {
            onCurrencyChange(chosen);
            setIsChoosingCurrency(false);
          }}
          onClose={() => setIsChoosingCurrency(false)}
        />
      )}
    </View>
  );
}
