import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Currency } from '@/constants/currencies';
import { useDryRun } from '@/hooks/useDryRun';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormats } from '@/hooks/useFormats';
import { usePerform } from '@/hooks/usePerform';
import { useSetting } from '@/hooks/useSalon';
import { moneyFormats } from '@/i18n/formats';
import { stockPrice } from '@/rules/presets/stock';
import { changeCurrency, relabelled } from '@/rules/settings/currency';

import { ListRow } from '../common/Rows';
import { CurrencySheet } from './CurrencySheet';

export function CurrencyRow() {
  const { t } = useTranslation();
  const { money, locale } = useFormats();
  const { confirm, showSuccess, showError } = useFeedback();
  const dryRun = useDryRun();
  const perform = usePerform();
  const current = useSetting('currency');
  const [isChoosing, setIsChoosing] = useState(false);

  function confirmChange(currency: Currency) {
    const example = stockPrice(current, 1);
    return confirm({
      title: t('settings.currency.question', { currency }),
      message: t('settings.currency.preview', {
        before: money(example),
        after: moneyFormats(locale, currency).money(relabelled(example, current, currency)),
      }),
      confirmLabel: t('settings.currency.change'),
    });
  }

  async function selectCurrency(currency: Currency) {
    if (currency === current) return setIsChoosing(false);
    let outcome = dryRun(changeCurrency, currency);
    if (outcome.ok) {
      if (!(await confirmChange(currency))) return;
      outcome = await perform(changeCurrency, currency);
    }
    setIsChoosing(false);
    if (outcome.ok) return showSuccess(t('common.saved'));
    const { code, amount } = outcome.refusal;
    showError(t(`settings.currency.${code}`, { currency, amount: money(amount) }));
  }

  return (
    <>
      <ListRow
        icon="cash-multiple"
        tone="earnings"
        title={t('settings.currency.title')}
        value={current}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <CurrencySheet
          value={current}
          onChoose={selectCurrency}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
