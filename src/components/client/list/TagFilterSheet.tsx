import { useTranslation } from 'react-i18next';

import { useSalonParts } from '@/hooks/useSalon';
import { tagsInUse } from '@/rules/client/tags';

import { Chip, ChipWrap } from '../../common/Chip';
import { Sheet } from '../../common/Sheet';
import { Text } from '../../common/Text';
import { Labelled } from '../../form/Labelled';

interface TagFilterSheetProps {
  chosen: readonly string[];
  onToggle: (tag: string) => void;
  onClose: () => void;
}

export function TagFilterSheet({ chosen, onToggle, onClose }: TagFilterSheetProps) {
  const { t } = useTranslation();
  const { clients } = useSalonParts('clients');
  const groups = (['styleTags', 'cautionTags'] as const)
    .map((kind) => ({ kind, tags: tagsInUse(clients, kind) }))
    .filter(({ tags }) => tags.length > 0);
  return (
    <Sheet title={t('clients.filters.tagTitle')} onClose={onClose}>
      {groups.length === 0 && <Text color="muted">{t('clients.filters.noTags')}</Text>}
      {groups.map(({ kind, tags }) => (
        <Labelled key={kind} label={t(`clients.${kind}`)}>
          <ChipWrap>
            {tags.map((tag) => (
              <Chip
                key={tag}
                role="checkbox"
                label={tag}
                selected={chosen.includes(tag)}
                onPress={() => {
                  onToggle(tag);
                  onClose();
                }}
              />
            ))}
          </ChipWrap>
        </Labelled>
      ))}
    </Sheet>
  );
}
