import type { ListedClient, Problem } from '@/types/import';

import type { ImportDraft } from './draft';
import type { Duplicate } from './duplicates';

interface NewRow {
  kind: 'new';
  id: string;
  client: ListedClient;
}

export interface DuplicateRow {
  kind: 'duplicate';
  id: string;
  client: ListedClient;
  duplicate: Duplicate<ListedClient>;
  isSeparate: boolean;
}

interface ProblemRow {
  kind: 'problem';
  id: string;
  problem: Problem;
}

export type PreviewRow = NewRow | DuplicateRow | ProblemRow;

export interface PreviewGroups {
  new: NewRow[];
  duplicate: DuplicateRow[];
  problem: ProblemRow[];
}

/** A duplicate in `separate` is imported as its own client, so it is listed in both groups. */
export function groupPreviewRows(
  { clients, duplicates, problems }: ImportDraft,
  separate: ReadonlySet<ListedClient>,
): PreviewGroups {
  return {
    new: clients
      .filter((client) => !duplicates.has(client) || separate.has(client))
      .map((client) => ({ kind: 'new', id: `new-${client.row}`, client })),
    duplicate: [...duplicates].map(([client, duplicate]) => ({
      kind: 'duplicate',
      id: `duplicate-${client.row}`,
      client,
      duplicate,
      isSeparate: separate.has(client),
    })),
    problem: problems.map((problem, index) => ({
      kind: 'problem',
      id: `problem-${index}`,
      problem,
    })),
  };
}
