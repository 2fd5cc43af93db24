import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CLIENT_SORTS, type ClientSort } from '@/rules/client/directory';

import { IconButton } from '../../common/IconButton';
import { Sheet } from '../../common/Sheet';
import { OptionTile } from '../../common/Tile';

const ICONS = {
  name: 'sort-alphabetical-ascending',
  lastVisit: 'sort-calendar-descending',
  spend: 'sort-numeric-descending',
} as const;

interface SortButtonProps {
  value: ClientSort;
  onChange: (sort: ClientSort) => void;
}

export const SortButton = memo(function SortButton({ value, onChange }: SortButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('clients.sort.title');
  return (
    <>
      <IconButton
        icon={ICONS[value]}
        tone="neutral"
        label={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={title} className="gap-2">
            {CLIENT_SORTS.map((sort) => (
              <OptionTile
                key={sort}
                title={t(`clients.sort.${sort}`)}
                selected={sort === value}
                onPress={() => {
                  onChange(sort);
                  setIsOpen(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
});
