import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useSalonParts } from '@/hooks/useSalon';
import { type MessageWording, writeMessage } from '@/i18n/messageText';
import { activePresets, lineOf } from '@/rules/presets/menu';
import { stockPrice } from '@/rules/presets/stock';
import { addDays } from '@/utils/days';

import { Text } from '../common/Text';
import { WASH } from '../common/tones';
import { Labelled } from '../form/Labelled';

/** The template as a chat bubble, filled in for an imaginary client. */
export function TemplatePreview({ body, wording }: { body: string; wording: MessageWording }) {
  const { t } = useTranslation();
  const salon = useSalonParts('presets', 'settings');
  const example = {
    name: wording.t('messages.templates.sampleName'),
    start: `${addDays(useToday(), 1)}T14:00`,
    services: activePresets(salon.presets).slice(0, 1).map(lineOf),
    balance: stockPrice(salon.settings.currency, 2),
    stamps: Math.floor(salon.settings.stampRule.target / 2),
  };
  return (
    <Labelled label={t('messages.templates.preview')}>
      <View
        className={clsx(
          'max-w-[90%] self-start rounded-panel rounded-bl-bar border px-3.5 py-2.5',
          WASH.gold,
        )}
      >
        <Text size="label">{writeMessage(salon, body.trim(), example, wording).text}</Text>
      </View>
    </Labelled>
  );
}
