import { useImportFlow } from '@/hooks/importer/useImportFlow';

import { ColumnsStep } from './columns/ColumnsStep';
import { DoneStep, SavingStep } from './DoneStep';
import { PreviewStep } from './preview/PreviewStep';
import { ContactsStep } from './source/ContactsStep';
import { PasteStep } from './source/PasteStep';
import { SourceStep } from './source/SourceStep';

export function ImportScreen() {
  const flow = useImportFlow();
  const { state, input } = flow;
  switch (state.step) {
    case 'source':
      if (input?.kind === 'paste') return <PasteStep flow={flow} text={input.text} />;
      if (input?.kind === 'contacts') return <ContactsStep flow={flow} input={input} />;
      return <SourceStep flow={flow} />;
    case 'columns':
      return <ColumnsStep flow={flow} draft={state.draft} />;
    case 'preview':
      return <PreviewStep flow={flow} draft={state.draft} />;
    case 'saving':
      return <SavingStep flow={flow} />;
    case 'done':
      return <DoneStep flow={flow} importedCount={state.importedCount} />;
  }
}
