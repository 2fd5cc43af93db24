import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Currency } from '@/constants/currencies';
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
  const perform = usePerform();
  const current = useSetting('currency');
  const [isChoosing, setIsChoosing] = useState(false);

  async function choose(chosen: Currency) {
    if (chosen === current) return setIsChoosing(false);
    const example = stockPrice(current, 1);
    const isWanted = await confirm({
      title: t('settings.currency.question', { currency: chosen }),
      message: t('settings.currency.preview', {
        before: money(example),
        after: moneyFormats(locale, chosen).money(relabelled(example, current, chosen)),
      }),
      confirmLabel: t('settings.currency.change'),
    });
    if (!isWanted) return;

    const outcome = await perform(changeCurrency, chosen);
    setIsChoosing(false);
    if (outcome.ok) return showSuccess(t('common.saved'));
    const { code, amount } = outcome.refusal;
    showError(t(`settings.currency.${code}`, { currency: chosen, amount: money(amount) }));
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
        <CurrencySheet value={current} onChoose={choose} onClose={() => setIsChoosing(false)} />
      )}
    </>
  );
}
