import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../common/IconButton';
import { ListRow, RowGroup } from '../common/Rows';
import { Section } from '../common/Section';
import { PortfolioTiles } from './PortfolioTiles';

interface PhotosSectionProps extends ComponentProps<typeof PortfolioTiles> {
  addHref: string;
  /** Under the photos, when there are any. */
  children?: ReactNode;
}

export function PhotosSection({ addHref, children, ...tiles }: PhotosSectionProps) {
  const { t } = useTranslation();
  const add = { icon: 'camera-plus-outline', onPress: () => router.push(addHref) } as const;
  if (tiles.items.length === 0) {
    return (
      <Section title={t('portfolio.section')}>
        <RowGroup>
          <ListRow {...add} title={t('portfolio.add')} detail={t('portfolio.pair')} />
        </RowGroup>
      </Section>
    );
  }
  return (
    <Section
      title={t('portfolio.section')}
      trailing={<IconButton {...add} tone="gold" label={t('portfolio.add')} />}
    >
      <PortfolioTiles {...tiles} />
      {children}
    </Section>
  );
}
