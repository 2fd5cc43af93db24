import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRow, useSalonParts } from '@/hooks/useSalon';
import { getLatestItems, photosOfClient } from '@/rules/portfolio/queries';

import { ClientPickerSheet } from '../client/ClientPickerSheet';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../layout/Screen';
import { PortfolioGrid } from './PortfolioGrid';

const PAGE_SIZE = 60;

export function PortfolioScreen({ clientId: initialClientId }: { clientId?: string }) {
  const { t } = useTranslation();
  const [clientId, setClientId] = useState(initialClientId);
  const [isPicking, setIsPicking] = useState(false);
  const [count, setCount] = useState(PAGE_SIZE);
  const client = useRow('clients', clientId);
  const salon = useSalonParts('portfolio');
  const items = useMemo(
    () => (client ? photosOfClient(salon, client.id) : getLatestItems(salon, count)),
    [salon, client, count],
  );

  return (
    <Screen
      title={t('portfolio.title')}
      icon="image-multiple-outline"
      scrolls={false}
      footer={
        <View className="flex-row gap-2">
          <Button
            compact
            variant="tinted"
            className="shrink grow"
            label={t('posters.story.title')}
            onPress={() => router.push('/poster/openings')}
          />
          <Button
            compact
            icon="camera-plus-outline"
            className="shrink grow py-3.5"
            label={t('portfolio.add')}
            onPress={() => router.push(`/portfolio/new${client ? `?clientId=${client.id}` : ''}`)}
          />
        </View>
      }
    >
      {(client || items.length > 0) && (
        <View className="flex-row gap-2 px-4 pt-2">
          <Chip
            role="checkbox"
            label={t('portfolio.everyone')}
            selected={!client}
            onPress={() => setClientId(undefined)}
          />
          <View className="shrink">
            <Chip
              role="button"
              icon="account-search-outline"
              label={client?.name ?? t('portfolio.byClient')}
              selected={!!client}
              onPress={() => setIsPicking(true)}
            />
          </View>
        </View>
      )}
      {items.length > 0 ? (
        <PortfolioGrid
          key={client?.id}
          items={items}
          isOneClient={!!client}
          onEndReached={() => setCount(items.length + PAGE_SIZE)}
        />
      ) : (
        <View className="p-4">
          <EmptyState
            icon="camera-outline"
            title={
              client
                ? t('portfolio.empty.client', { name: client.name })
                : t('portfolio.empty.title')
            }
            message={t('portfolio.empty.message')}
          />
        </View>
      )}
      {isPicking && (
        <ClientPickerSheet
          onPick={({ id }) => {
            setClientId(id);
            setIsPicking(false);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
