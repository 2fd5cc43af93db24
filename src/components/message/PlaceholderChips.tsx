import { useTranslation } from 'react-i18next';

import { type Placeholder, PLACEHOLDERS } from '@/constants/messages';

import { Chip, ChipWrap } from '../common/Chip';

export function PlaceholderChips({ onInsert }: { onInsert: (placeholder: Placeholder) => void }) {
  const { t } = useTranslation();
  return (
    <ChipWrap>
      {PLACEHOLDERS.map((placeholder) => {
        const label = t(`messages.placeholders.${placeholder}`);
        return (
          <Chip
            key={placeholder}
            role="button"
            icon="plus"
            label={label}
            aria-label={t('messages.templates.insert', { what: label })}
            onPress={() => onInsert(placeholder)}
          />
        );
      })}
    </ChipWrap>
  );
}
