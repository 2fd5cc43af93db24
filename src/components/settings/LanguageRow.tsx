import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '@/constants/languages';
import { useSetting } from '@/hooks/useSalon';

import { ListRow } from '../common/Rows';
import { Sheet } from '../common/Sheet';
import { LanguageTiles } from './LanguageTiles';

export function LanguageRow() {
  const { t } = useTranslation();
  const language = useSetting('language');
  const [isChoosing, setIsChoosing] = useState(false);
  const close = () => setIsChoosing(false);
  return (
    <>
      <ListRow
        icon="translate"
        tone="info"
        title={t('settings.language')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={t('settings.language')} onClose={close}>
          <LanguageTiles onChosen={close} />
        </Sheet>
      )}
    </>
  );
}
