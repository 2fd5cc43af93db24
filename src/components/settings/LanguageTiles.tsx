import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import { useChangeLanguage } from '@/hooks/settings/useChangeLanguage';
import { useSetting } from '@/hooks/useSalon';
import { TYPEFACES } from '@/theme/fonts';

import { Text } from '../common/Text';
import { Tile } from '../common/Tile';

const NO_FONT = { fontFamily: undefined, fontWeight: undefined };

export function LanguageTiles({ onChosen }: { onChosen?: () => void }) {
  const { t } = useTranslation();
  const current = useSetting('language');
  const changeLanguage = useChangeLanguage();
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.language')}
      className="flex-row flex-wrap gap-2"
    >
      {LANGUAGES.map((language) => (
        <Tile
          key={language}
          selected={language === current}
          className="min-h-12 grow basis-2/5 items-center justify-center px-2"
          onPress={() => changeLanguage(language).then(onChosen)}
        >
          <Text style={[NO_FONT, TYPEFACES[language][language === current ? 'bold' : 'regular']]}>
            {LANGUAGE_NAMES[language]}
          </Text>
        </Tile>
      ))}
    </View>
  );
}
