import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES } from '@/constants/languages';
import { useMessageWording } from '@/hooks/message/useMessageWording';
import { useSalonParts, useSetting } from '@/hooks/useSalon';
import { templatesOf } from '@/rules/message/templates';
import { findRow } from '@/rules/salon/queries';
import type { MessageTemplate } from '@/types/message';

import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { ListRow, RowGroup } from '../common/Rows';
import { Screen } from '../layout/Screen';
import { KIND_ICONS } from './icons';
import { MessageLanguageSheet } from './MessageLanguageSheet';
import { TemplateSheet } from './TemplateSheet';
import { templateTitle } from './templateTitle';

const EXCERPT_LENGTH = 140;

function excerptOf(body: string): string {
  const characters = [...body.replace(/\s+/g, ' ')];
  const isLonger = characters.length > EXCERPT_LENGTH;
  return characters.slice(0, EXCERPT_LENGTH).join('') + (isLonger ? '…' : '');
}

export function TemplatesScreen() {
  const { t } = useTranslation();
  const salon = useSalonParts('templates');
  const language = useSetting('messageLanguage');
  const wording = useMessageWording();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const [editing, setEditing] = useState<{ template?: MessageTemplate }>();

  return (
    <Screen
      title={t('messages.templates.title')}
      icon="text-box-edit-outline"
      footer={
        <Button icon="plus" label={t('messages.templates.add')} onPress={() => setEditing({})} />
      }
    >
      <RowGroup>
        <ListRow
          icon="translate"
          tone="info"
          title={t('messages.language.title')}
          detail={language ? LANGUAGE_NAMES[language] : t('messages.language.same')}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </RowGroup>
      {wording && (
        <RowGroup>
          {templatesOf(salon, wording.stock).map((template) => (
            <ListRow
              key={template.id}
              icon={KIND_ICONS[template.kind]}
              title={templateTitle(t, template)}
              detail={excerptOf(template.body)}
              trailing={
                !template.title &&
                findRow(salon, 'templates', template.id) && (
                  <Badge label={t('messages.templates.edited')} />
                )
              }
              onPress={() => setEditing({ template })}
            />
          ))}
        </RowGroup>
      )}
      {isChoosingLanguage && <MessageLanguageSheet onClose={() => setIsChoosingLanguage(false)} />}
      {editing && wording && (
        <TemplateSheet {...editing} wording={wording} onClose={() => setEditing(undefined)} />
      )}
    </Screen>
  );
}
