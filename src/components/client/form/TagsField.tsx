import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ClientFormControl } from '@/hooks/client/useClientForm';
import { useSalonParts } from '@/hooks/useSalon';
import { splitTags, suggestTags, tagsInUse, uniqueTags } from '@/rules/client/tags';
import type { TagKind } from '@/types/client';
import { toggled } from '@/utils/toggled';

import { Chip, ChipRow, ChipWrap } from '../../common/Chip';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { Input } from '../../form/Input';
import { Labelled } from '../../form/Labelled';
import { ChosenTags } from '../ChosenTags';

const MOST_SUGGESTIONS = 12;

const ICONS = {
  styleTags: { name: 'heart-outline', color: 'gold' },
  cautionTags: { name: 'alert-outline', color: 'danger' },
} as const;

export function TagsField({ control, kind }: { control: ClientFormControl; kind: TagKind }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: kind });
  const { chosen, typed } = field.value;
  const { clients } = useSalonParts('clients');
  const common = t(`clients.tags.common.${kind}`);
  const known = useMemo(
    () => uniqueTags([...tagsInUse(clients, kind), ...splitTags(common)]),
    [clients, kind, common],
  );
  const suggestions = suggestTags(known, chosen, typed).slice(0, MOST_SUGGESTIONS);
  const label = t(`clients.${kind}`);

  const add = (tags: string[]) =>
    field.onChange({ chosen: uniqueTags([...chosen, ...tags]), typed: '' });
  const addTyped = () => add(splitTags(typed));

  return (
    <Labelled label={label} error={fieldState.error?.message}>
      {chosen.length > 0 && (
        <ChipWrap>
          <ChosenTags
            tags={chosen}
            tone={ICONS[kind].color}
            onRemove={(tag) => field.onChange({ chosen: toggled(chosen, tag), typed })}
          />
        </ChipWrap>
      )}
      <Input
        ref={field.ref}
        aria-label={label}
        placeholder={t('clients.tags.placeholder')}
        value={typed}
        isInvalid={fieldState.invalid}
        enterKeyHint="done"
        onChangeText={(text) => field.onChange({ chosen, typed: text })}
        onSubmitEditing={addTyped}
        leading={<Icon {...ICONS[kind]} />}
        trailing={
          typed.trim() !== '' && (
            <IconButton icon="plus" className="-mr-3" label={t('common.add')} onPress={addTyped} />
          )
        }
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              role="button"
              icon="plus"
              label={tag}
              aria-label={t('clients.tags.add', { tag })}
              onPress={() => add([tag])}
            />
          ))}
        </ChipRow>
      )}
    </Labelled>
  );
}
