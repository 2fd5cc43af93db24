import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportFlow } from '@/hooks/importer/useImportFlow';
import { useLatestImport } from '@/hooks/importer/useLatestImport';
import { useFormats } from '@/hooks/useFormats';
import { useServices } from '@/hooks/useServices';

import { Banner } from '../../common/Banner';
import { Button } from '../../common/Button';
import { ListRow, RowGroup } from '../../common/Rows';
import { Section } from '../../common/Section';
import { ContactsAccessBanner } from '../ContactsAccessBanner';
import { StepHeader, StepScreen } from '../StepScreen';
import { SourceTile } from './SourceTile';

function LatestImport() {
  const { t } = useTranslation();
  const { date, number } = useFormats();
  const { latestImport, undoLatestImport } = useLatestImport();
  if (!latestImport) return null;
  const { clientCount, day } = latestImport;
  return (
    <Section title={t('importer.undo.latest')}>
      <RowGroup>
        <ListRow
          icon="history"
          tone="neutral"
          title={t('clients.count', { count: clientCount, total: number(clientCount) })}
          detail={date(day)}
          trailing={
            <Button
              compact
              variant="tinted"
              tone="danger"
              label={t('common.undo')}
              onPress={undoLatestImport}
            />
          }
        />
      </RowGroup>
    </Section>
  );
}

export function SourceStep({ flow }: { flow: ImportFlow }) {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const [isDenied, setIsDenied] = useState(false);

  async function openContacts() {
    const addressBook = await contacts.readAddressBook();
    if (addressBook.access === 'denied') setIsDenied(true);
    else flow.changeInput({ kind: 'contacts', addressBook, selectedIds: [] });
  }

  return (
    <StepScreen flow={flow}>
      <StepHeader flow={flow} />
      {isDenied && <ContactsAccessBanner access="denied" />}
      <Section title={t('importer.source.title')} caption={t('importer.source.caption')}>
        <SourceTile source="file" onPress={flow.openFile} />
        <SourceTile source="contacts" onPress={openContacts} />
        <SourceTile source="paste" onPress={() => flow.changeInput({ kind: 'paste', text: '' })} />
      </Section>
      <LatestImport />
      <Banner
        tone="info"
        icon="swap-horizontal"
        title={t('importer.source.otherApp.title')}
        message={t('importer.source.otherApp.message')}
      />
    </StepScreen>
  );
}
