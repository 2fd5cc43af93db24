import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSalon } from '@/hooks/useSalon';
import { GRID_COLUMNS } from '@/rules/portfolio/grid';
import { photosOfClient } from '@/rules/portfolio/queries';
import type { Client } from '@/types/client';

import { Button } from '../common/Button';
import { PhotosSection } from './PhotosSection';

export function ClientPhotos({ client }: { client: Client }) {
  const { t } = useTranslation();
  const items = useSalon((salon) => photosOfClient(salon, client.id));
  return (
    <PhotosSection
      items={items.slice(0, GRID_COLUMNS)}
      shows="date"
      addHref={`/portfolio/new?clientId=${client.id}`}
    >
      {items.length > GRID_COLUMNS && (
        <Button
          compact
          variant="quiet"
          label={t('portfolio.showAll', { total: items.length })}
          onPress={() => router.push(`/portfolio?clientId=${client.id}`)}
        />
      )}
    </PhotosSection>
  );
}
