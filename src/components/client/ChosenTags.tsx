import { useTranslation } from 'react-i18next';

import { Chip } from '../common/Chip';

interface ChosenTagsProps {
  tags: readonly string[];
  tone?: 'gold' | 'danger';
  onRemove: (tag: string) => void;
}

export function ChosenTags({ tags, tone, onRemove }: ChosenTagsProps) {
  const { t } = useTranslation();
  return tags.map((tag) => (
    <Chip
      key={tag}
      selected
      tone={tone}
      role="button"
      icon="close"
      label={tag}
      aria-label={t('clients.tags.remove', { tag })}
      onPress={() => onRemove(tag)}
    />
  ));
}
