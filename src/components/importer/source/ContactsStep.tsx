import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ContactsInput, ImportFlow } from '@/hooks/importer/useImportFlow';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { searchClients } from '@/rules/client/search';
import { getContactChoices } from '@/rules/import/contactChoices';
import type { Client } from '@/types/client';
import { toggled } from '@/utils/toggled';

import { PersonRow } from '../../client/PersonRow';
import { Button } from '../../common/Button';
import { CardList } from '../../common/CardList';
import { Icon } from '../../common/Icon';
import { SearchField } from '../../common/SearchField';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { ContactsAccessBanner } from '../ContactsAccessBanner';
import { EmptyListText } from '../EmptyListText';
import { StepHeader, StepScreen } from '../StepScreen';

interface ContactRowProps {
  contact: Client;
  isSelected: boolean;
  onToggle: () => void;
}

function ContactRow({ contact, isSelected, onToggle }: ContactRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      className={isSelected ? 'bg-gold-wash' : 'bg-card'}
      onPress={onToggle}
    >
      <PersonRow
        client={contact}
        detail={contact.phone}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'gold' : 'muted'}
            size={22}
          />
        }
      />
    </Touchable>
  );
}

export function ContactsStep({ flow, input }: { flow: ImportFlow; input: ContactsInput }) {
  const { t } = useTranslation();
  const { number } = useFormats();
  const today = useToday();
  const { selectedIds } = input;
  const { cards, access } = input.addressBook;
  const [query, setQuery] = useState('');
  const choices = useMemo(() => getContactChoices(cards, today), [cards, today]);
  const selection = useMemo(() => new Set(selectedIds), [selectedIds]);
  const rows = useMemo(
    () =>
      searchClients(choices, query).map((contact) => ({
        id: contact.id,
        contact,
        isSelected: selection.has(contact.id),
      })),
    [choices, query, selection],
  );
  const areAllSelected = rows.every(({ isSelected }) => isSelected);

  const setSelectedIds = (ids: string[]) => flow.changeInput({ ...input, selectedIds: ids });

  /** Affects only the search results, so that a search for "nail" can select every match. */
  function toggleAllRows() {
    const rowIds = new Set(rows.map(({ id }) => id));
    const otherIds = selectedIds.filter((id) => !rowIds.has(id));
    setSelectedIds(areAllSelected ? otherIds : [...otherIds, ...rowIds]);
  }

  const openSelection = () =>
    flow.openSource({ cards: cards.filter((_, index) => selection.has(String(index))) });

  const header = (
    <>
      <StepHeader flow={flow} />
      {access === 'limited' && <ContactsAccessBanner access="limited" />}
      {choices.length > 0 && (
        <View className="-mb-3 gap-1">
          <SearchField label={t('importer.contacts.search')} value={query} onChange={setQuery} />
          <View className="min-h-11 flex-row items-center gap-2">
            <Text size="label" color="muted" className="flex-1">
              {t('importer.contacts.selected', {
                selected: number(selectedIds.length),
                total: number(choices.length),
              })}
            </Text>
            {rows.length > 0 && (
              <Button
                compact
                variant="quiet"
                className="shrink"
                label={t(`importer.contacts.${areAllSelected ? 'deselectAll' : 'selectAll'}`)}
                onPress={toggleAllRows}
              />
            )}
          </View>
        </View>
      )}
    </>
  );

  return (
    <StepScreen
      flow={flow}
      scrolls={false}
      footer={
        <Button
          label={t('common.continue')}
          disabled={selectedIds.length === 0}
          onPress={openSelection}
        />
      }
    >
      <CardList
        rows={rows}
        header={header}
        empty={
          <EmptyListText
            message={t(`importer.contacts.${choices.length > 0 ? 'noMatch' : 'empty'}`)}
          />
        }
        renderRow={({ id, ...row }) => (
          <ContactRow {...row} onToggle={() => setSelectedIds(toggled(selectedIds, id))} />
        )}
      />
    </StepScreen>
  );
}
