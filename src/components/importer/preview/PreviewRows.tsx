import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormats } from '@/hooks/useFormats';
import type { DuplicateRow } from '@/rules/import/previewRows';
import type { ListedClient, Problem } from '@/types/import';

import { PersonRow } from '../../client/PersonRow';
import { Badge } from '../../common/Badge';
import { Chip } from '../../common/Chip';
import { Text } from '../../common/Text';

const joinParts = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(' · ');

export function NewClientRow({ client }: { client: ListedClient }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const { details, balance, stamps, lastVisit } = client;
  const { phone, birthday, isVip, cautionTags = [] } = details;
  const badges = [
    birthday && (
      <Badge key="birthday" icon="cake-variant-outline" label={formats.birthday(birthday)} />
    ),
    isVip && <Badge key="vip" tone="gold" icon="crown" label={t('importer.fields.vip')} />,
    balance && (
      <Badge key="balance" tone="earnings" icon="wallet-outline" label={formats.money(balance)} />
    ),
    stamps && <Badge key="stamps" label={`${t('importer.fields.stamps')} ${stamps}`} />,
    cautionTags.length > 0 && (
      <Badge key="cautions" tone="danger" icon="alert" label={cautionTags.join(', ')} />
    ),
  ].filter(Boolean);
  return (
    <PersonRow
      client={details}
      detail={joinParts(
        phone,
        lastVisit && t('clients.lastVisitOn', { date: formats.date(lastVisit) }),
      )}
      badges={badges.length > 0 && badges}
    />
  );
}

export function DuplicateClientRow({ row, onToggle }: { row: DuplicateRow; onToggle: () => void }) {
  const { t } = useTranslation();
  const { client, duplicate, isSeparate } = row;
  const match =
    'client' in duplicate
      ? t('importer.preview.existingClient', { name: duplicate.client.name })
      : t('importer.preview.repeatedRow', { row: duplicate.earlier.row });
  const origin = joinParts(t('importer.preview.row', { row: client.row }), client.details.phone);
  return (
    <PersonRow
      client={client.details}
      detail={`${origin}\n${isSeparate ? t('importer.preview.separateClient') : match}`}
      badges={
        <Chip
          role="checkbox"
          icon={isSeparate ? 'check' : 'plus'}
          label={t('importer.preview.addAnyway')}
          aria-label={`${t('importer.preview.addAnyway')}: ${client.details.name}`}
          selected={isSeparate}
          onPress={onToggle}
        />
      }
    />
  );
}

export function ProblemRow({ problem }: { problem: Problem }) {
  const { t } = useTranslation();
  const { row, name, field, cause, typed } = problem;
  const isRowSkipped = cause === 'noName';
  const tone = isRowSkipped ? 'danger' : 'warning';
  return (
    <View className="gap-0.5 px-3.5 py-2.5">
      <View className="flex-row items-center gap-2">
        <Text bold numberOfLines={1} className="flex-1">
          {isRowSkipped ? typed : name}
        </Text>
        <Badge tone={tone} label={t('importer.preview.row', { row })} />
      </View>
      {!isRowSkipped && (
        <Text size="label" numberOfLines={2}>
          {`${t(`importer.fields.${field}`)}: ${typed}`}
        </Text>
      )}
      <Text size="caption" color={tone}>
        {t(`importer.problems.${cause}`)}
      </Text>
    </View>
  );
}
