import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportFlow } from '@/hooks/importer/useImportFlow';
import { useFormats } from '@/hooks/useFormats';
import type { ImportDraft } from '@/rules/import/draft';
import { groupPreviewRows, type PreviewRow } from '@/rules/import/previewRows';
import { toggled } from '@/utils/toggled';

import { Button } from '../../common/Button';
import { CardList } from '../../common/CardList';
import { EmptyListText } from '../EmptyListText';
import { FormatOptions } from '../format/FormatOptions';
import { StepHeader, StepScreen } from '../StepScreen';
import { GroupTiles } from './GroupTiles';
import { DuplicateClientRow, NewClientRow, ProblemRow } from './PreviewRows';

export function PreviewStep({ flow, draft }: { flow: ImportFlow; draft: ImportDraft }) {
  const { t } = useTranslation();
  const { number } = useFormats();
  const [group, setGroup] = useState<PreviewRow['kind']>('new');
  // Row numbers stay valid when a revision replaces the draft's client objects.
  const [separateRows, setSeparateRows] = useState<number[]>([]);
  const separate = useMemo(
    () => new Set(draft.clients.filter(({ row }) => separateRows.includes(row))),
    [draft, separateRows],
  );
  const groups = useMemo(() => groupPreviewRows(draft, separate), [draft, separate]);
  const newCount = groups.new.length;

  function renderRow(row: PreviewRow) {
    if (row.kind === 'new') return <NewClientRow client={row.client} />;
    if (row.kind === 'problem') return <ProblemRow problem={row.problem} />;
    const toggleSeparate = () => setSeparateRows((rows) => toggled(rows, row.client.row));
    return <DuplicateClientRow row={row} onToggle={toggleSeparate} />;
  }

  return (
    <StepScreen
      flow={flow}
      scrolls={false}
      footer={
        newCount === 0 ? (
          <Button label={t('importer.seeClients')} onPress={flow.showClients} />
        ) : (
          <Button
            icon="tray-arrow-down"
            label={t('importer.preview.import', { count: newCount, total: number(newCount) })}
            onPress={() => flow.saveDraft(draft, separate)}
          />
        )
      }
    >
      <CardList<PreviewRow>
        rows={groups[group]}
        renderRow={renderRow}
        header={
          <>
            <StepHeader flow={flow} />
            <FormatOptions draft={draft} onRevise={flow.reviseDraft} />
            <GroupTiles groups={groups} value={group} onChange={setGroup} />
          </>
        }
        empty={<EmptyListText message={t(`importer.preview.empty.${group}`)} />}
      />
    </StepScreen>
  );
}
