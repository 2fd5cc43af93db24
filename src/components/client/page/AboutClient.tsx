import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import type { Client } from '@/types/client';

import { Badge } from '../../common/Badge';
import { ListRow, RowGroup } from '../../common/Rows';
import { Section } from '../../common/Section';
import { Text } from '../../common/Text';

function Passage({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="gap-1 px-3.5 py-3">
      <Text size="caption" color="muted">
        {label}
      </Text>
      {children}
    </View>
  );
}

export function AboutClient({ client }: { client: Client }) {
  const { t } = useTranslation();
  const { birthday } = useFormats();
  const written = (['preferences', 'notes'] as const).filter((field) => client[field] !== '');
  return (
    <Section title={t('clients.page.about')}>
      <RowGroup>
        {client.styleTags.length > 0 && (
          <Passage label={t('clients.styleTags')}>
            <View className="flex-row flex-wrap gap-1.5">
              {client.styleTags.map((tag) => (
                <Badge key={tag} tone="gold" label={tag} />
              ))}
            </View>
          </Passage>
        )}
        {written.map((field) => (
          <Passage key={field} label={t(`clients.${field}`)}>
            <Text selectable size="label">
              {client[field]}
            </Text>
          </Passage>
        ))}
        {!!client.birthday && (
          <ListRow
            icon="cake-variant-outline"
            title={t('clients.birthday.label')}
            value={birthday(client.birthday)}
          />
        )}
        <ListRow
          icon="calendar-refresh-outline"
          tone="info"
          title={t('clients.page.revisit')}
          value={t('clients.page.days', { count: client.revisitDays })}
        />
      </RowGroup>
    </Section>
  );
}
