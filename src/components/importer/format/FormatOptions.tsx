import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '@/hooks/useFormats';
import type { ImportDraft, Revision } from '@/rules/import/draft';
import type { DateOrder, DateRole } from '@/types/import';

import { Button } from '../../common/Button';
import { ListRow, RowGroup } from '../../common/Rows';
import { EncodingRow } from './EncodingRow';

const DATE_ROLES: readonly DateRole[] = ['birthday', 'lastVisit'];

interface DateOrderRowProps {
  role: DateRole;
  isDayFirst: boolean;
  onChange: (order: DateOrder) => unknown;
}

function DateOrderRow({ role, isDayFirst, onChange }: DateOrderRowProps) {
  const { t } = useTranslation();
  const { birthday } = useFormats();
  const field = t(`importer.fields.${role}`);
  return (
    <ListRow
      title={t(`importer.dateOrder.${isDayFirst ? 'dayFirst' : 'monthFirst'}`, { field })}
      detail={t('importer.dateOrder.example', { date: birthday(isDayFirst ? '04-03' : '03-04') })}
      trailing={
        <Button
          compact
          variant="quiet"
          icon="swap-horizontal"
          className="-my-1 -mr-2.5 max-w-[45%]"
          label={t('importer.dateOrder.swap')}
          aria-label={t('importer.dateOrder.swapField', { field })}
          onPress={() => onChange(isDayFirst ? 'monthFirst' : 'dayFirst')}
        />
      }
    />
  );
}

interface FormatOptionsProps {
  draft: ImportDraft;
  onRevise: (revision: Revision) => unknown;
  /** An extra row, shown first. */
  children?: ReactNode;
}

/** The reader's guesses that the user can correct: day and month order, and the text encoding. */
export function FormatOptions({ draft, onRevise, children }: FormatOptionsProps) {
  const { orders, source, isTextFile } = draft;
  const dateRoles = DATE_ROLES.filter((role) => orders[role]);
  if (!children && !isTextFile && dateRoles.length === 0) return null;
  return (
    <RowGroup>
      {children}
      {dateRoles.map((role) => (
        <DateOrderRow
          key={role}
          role={role}
          isDayFirst={orders[role] === 'dayFirst'}
          onChange={(order) => onRevise({ kind: 'dateOrder', role, order })}
        />
      ))}
      {isTextFile && (
        <EncodingRow
          value={'encoding' in source ? source.encoding : undefined}
          onChange={(encoding) => onRevise({ kind: 'encoding', encoding })}
        />
      )}
    </RowGroup>
  );
}
