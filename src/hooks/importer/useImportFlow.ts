import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import type { ImportDraft, Revision } from '@/rules/import/draft';
import type { ListSource } from '@/rules/import/files/readSheets';
import type { AddressBook } from '@/services/contacts';
import { applyRevision, importDraft, openFileDraft, openSourceDraft } from '@/store/importThunks';
import type { ListedClient } from '@/types/import';

import { useConfirmDiscard } from '../useDiscardGuard';
import { useServices } from '../useServices';
import { useAppDispatch } from '../useStore';
import { useDraftReader } from './useDraftReader';

export interface ContactsInput {
  kind: 'contacts';
  addressBook: AddressBook;
  selectedIds: readonly string[];
}

/** What the user entered in the first step. It is kept so that going back loses nothing. */
type SourceInput = { kind: 'file'; name: string } | { kind: 'paste'; text: string } | ContactsInput;

type FlowState =
  | { step: 'source' }
  | { step: 'columns' | 'preview'; draft: ImportDraft }
  | { step: 'saving' }
  | { step: 'done'; importedCount: number };

/** Contacts and vCards have fixed fields, so they skip the columns step. */
const hasColumns = (draft: ImportDraft) => !draft.list.sheet.roles;

function isInputDirty(input?: SourceInput): boolean {
  if (input?.kind === 'paste') return input.text.trim() !== '';
  return input?.kind === 'contacts' && input.selectedIds.length > 0;
}

export function useImportFlow() {
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const confirmDiscard = useConfirmDiscard();
  const { readDraft, ...reader } = useDraftReader();
  const [state, setState] = useState<FlowState>({ step: 'source' });
  const [input, setInput] = useState<SourceInput>();
  const [isLeaving, setIsLeaving] = useState(false);

  function showDraft(draft?: ImportDraft) {
    if (draft) setState({ step: hasColumns(draft) ? 'columns' : 'preview', draft });
  }

  function changeInput(nextInput?: SourceInput) {
    reader.cancelRead();
    setInput(nextInput);
  }

  async function openSource(source: ListSource) {
    showDraft(await readDraft((job) => openSourceDraft(source, job)));
  }

  async function openFile() {
    const file = await files.pick();
    if (!file) return;
    setInput({ kind: 'file', name: file.name });
    showDraft(await readDraft((job) => openFileDraft(file, job)));
  }

  async function reviseDraft(revision: Revision) {
    if (!('draft' in state)) return;
    const draft = await readDraft((job) => applyRevision(state.draft, revision, job));
    if (draft) setState({ step: state.step, draft });
  }

  async function saveDraft(draft: ImportDraft, separate: ReadonlySet<ListedClient>) {
    setState({ step: 'saving' });
    try {
      setState({ step: 'done', importedCount: await dispatch(importDraft(draft, separate)) });
    } catch (error) {
      setState({ step: 'preview', draft });
      throw error;
    }
  }

  function restartFlow() {
    setInput(undefined);
    setState({ step: 'source' });
  }

  async function goToPreviousStep() {
    reader.cancelRead();
    if (state.step === 'preview' && hasColumns(state.draft))
      setState({ ...state, step: 'columns' });
    else if (state.step !== 'source') setState({ step: 'source' });
    else if (!isInputDirty(input) || (await confirmDiscard())) restartFlow();
  }

  const isEditingInput = state.step === 'source' && input !== undefined && input.kind !== 'file';
  const hasPreviousStep = 'draft' in state || isEditingInput;
  usePreventRemove(hasPreviousStep && !isLeaving, () => void goToPreviousStep());

  // An effect, so that the guard above is off before the screen is removed.
  useEffect(() => {
    if (isLeaving) router.dismissTo('/clients');
  }, [isLeaving]);

  return {
    ...reader,
    state,
    input,
    changeInput,
    openSource,
    openFile,
    reviseDraft,
    showPreview: (draft: ImportDraft) => setState({ step: 'preview', draft }),
    saveDraft,
    restartFlow,
    showClients: () => setIsLeaving(true),
  };
}

export type ImportFlow = ReturnType<typeof useImportFlow>;
