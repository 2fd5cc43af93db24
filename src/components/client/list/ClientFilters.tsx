import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CLIENT_FLAGS, type ClientFilter } from '@/rules/client/directory';
import { toggled } from '@/utils/toggled';

import { Chip, ChipRow } from '../../common/Chip';
import { ChosenTags } from '../ChosenTags';
import { FLAG_ICONS } from '../ClientBadges';
import { TagFilterSheet } from './TagFilterSheet';

interface ClientFiltersProps {
  value: ClientFilter;
  onChange: (filter: ClientFilter) => void;
}

export const ClientFilters = memo(function ClientFilters({
  value: { flags, tags },
  onChange,
}: ClientFiltersProps) {
  const { t } = useTranslation();
  const [isChoosingTags, setIsChoosingTags] = useState(false);
  const toggleTag = (tag: string) => onChange({ flags, tags: toggled(tags, tag) });
  return (
    <>
      <ChipRow>
        <ChosenTags tags={tags} onRemove={toggleTag} />
        <Chip
          role="button"
          icon="tag-outline"
          label={t('clients.filters.tag')}
          onPress={() => setIsChoosingTags(true)}
        />
        {CLIENT_FLAGS.map((flag) => (
          <Chip
            key={flag}
            role="checkbox"
            icon={FLAG_ICONS[flag]}
            label={t(`clients.${flag}`)}
            selected={flags.includes(flag)}
            onPress={() => onChange({ flags: toggled(flags, flag), tags })}
          />
        ))}
      </ChipRow>
      {isChoosingTags && (
        <TagFilterSheet
          chosen={tags}
          onToggle={toggleTag}
          onClose={() => setIsChoosingTags(false)}
        />
      )}
    </>
  );
});
