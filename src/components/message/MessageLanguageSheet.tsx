import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import { usePerform } from '@/hooks/usePerform';
import { useSetting } from '@/hooks/useSalon';
import { changePreferences } from '@/rules/settings/preferences';

import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { OptionTile } from '../common/Tile';

export function MessageLanguageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const perform = usePerform();
  const current = useSetting('messageLanguage');
  const title = t('messages.language.title');
  return (
    <Sheet title={title} onClose={onClose}>
      <Text size="label" color="muted">
        {t('messages.language.hint')}
      </Text>
      <View role="radiogroup" aria-label={title} className="gap-2">
        {[undefined, ...LANGUAGES].map((messageLanguage) => (
          <OptionTile
            key={messageLanguage ?? 'same'}
            title={messageLanguage ? LANGUAGE_NAMES[messageLanguage] : t('messages.language.same')}
            selected={messageLanguage === current}
            onPress={() => perform(changePreferences, { messageLanguage }).then(onClose)}
          />
        ))}
      </View>
    </Sheet>
  );
}
