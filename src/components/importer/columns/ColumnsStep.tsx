import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ImportFlow } from '@/hooks/importer/useImportFlow';
import { useFormats } from '@/hooks/useFormats';
import type { ImportDraft } from '@/rules/import/draft';

import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { Chip, ChipRow } from '../../common/Chip';
import { SwitchRow } from '../../common/Rows';
import { Section } from '../../common/Section';
import { FormatOptions } from '../format/FormatOptions';
import { StepHeader, StepScreen } from '../StepScreen';
import { ColumnSection, type ColumnSummary } from './ColumnSection';
import { RoleSheet } from './RoleSheet';

export function ColumnsStep({ flow, draft }: { flow: ImportFlow; draft: ImportDraft }) {
  const { t } = useTranslation();
  const { number } = useFormats();
  const [editedColumn, setEditedColumn] = useState<ColumnSummary>();
  const { sheets, sheet, table } = draft.list;
  const rowCount = table.lines.length;
  const hasNames = draft.clients.length > 0;
  // Address book exports have dozens of empty columns, which are hidden.
  const columns = table.columns
    .map(({ heading, role }, index) => ({
      index,
      role,
      title: heading || t('importer.columns.untitled', { number: index + 1 }),
      sample: draft.columnSamples[index]?.join(' · ').replace(/\s+/g, ' ') ?? '',
    }))
    .filter(({ sample }) => sample !== '');

  return (
    <StepScreen
      flow={flow}
      footer={
        <>
          {!hasNames && (
            <Banner
              isAlert
              tone="warning"
              icon="account-question-outline"
              message={t('importer.columns.noNames')}
            />
          )}
          <Button
            label={t('common.continue')}
            disabled={!hasNames}
            onPress={() => flow.showPreview(draft)}
          />
        </>
      }
    >
      <StepHeader flow={flow} />
      {sheets.length > 1 && (
        <View role="radiogroup" aria-label={t('importer.columns.sheet')}>
          <ChipRow>
            {sheets.map((option, index) => (
              <Chip
                key={index}
                icon="table"
                label={option.name}
                selected={option === sheet}
                onPress={() => flow.reviseDraft({ kind: 'sheet', sheet: option })}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <ColumnSection
        group="included"
        columns={columns.filter(({ role }) => role)}
        onPress={setEditedColumn}
      />
      <Section title={t('importer.columns.format')}>
        <FormatOptions draft={draft} onRevise={flow.reviseDraft}>
          <SwitchRow
            title={t('importer.columns.hasHeadings')}
            detail={t('importer.columns.rowCount', { count: rowCount, total: number(rowCount) })}
            value={table.hasHeadings}
            onChange={(hasHeadings) => flow.reviseDraft({ kind: 'sheet', sheet, hasHeadings })}
          />
        </FormatOptions>
      </Section>
      <ColumnSection
        group="skipped"
        columns={columns.filter(({ role }) => !role)}
        onPress={setEditedColumn}
      />
      {editedColumn && (
        <RoleSheet
          column={editedColumn}
          onSelect={(role) =>
            flow.reviseDraft({ kind: 'role', columnIndex: editedColumn.index, role })
          }
          onClose={() => setEditedColumn(undefined)}
        />
      )}
    </StepScreen>
  );
}
