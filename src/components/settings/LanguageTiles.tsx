import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { LANGUAGE_NAMES, LANGUAGES } from '@/constants/languages';
import { useChangeLanguage } from '@/hooks/settings/useChangeLanguage';
import { useSetting } from '@/hooks/useSalon';
import { TYPEFACES } from '@/theme/fonts';

import { Text } from '../common/Text';
import { Tile } from '../common/Tile';

const NO_FONT = { fontFamily: undefined, fontWeight: undefined };

/** Three columns keep onboarding's currency field visible on a 640 dp screen. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.05;

export function LanguageTiles({ onChosen }: { onChosen?: () => void }) {
  const { t } = useTranslation();
  const current = useSetting('language');
  const changeLanguage = useChangeLanguage();
  const hasThreeColumns = useWindowDimensions().fontScale <= MAX_THREE_COLUMN_FONT_SCALE;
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
          className={clsx(
            'min-h-12 grow items-center justify-center',
            hasThreeColumns ? 'basis-[30%]' : 'basis-2/5',
          )}
          onPress={() => changeLanguage(language).then(onChosen)}
        >
          <Text
            maxFontSizeMultiplier={1.7}
            style={[NO_FONT, TYPEFACES[language][language === current ? 'bold' : 'regular']]}
          >
            {LANGUAGE_NAMES[language]}
          </Text>
        </Tile>
      ))}
    </View>
  );
}
