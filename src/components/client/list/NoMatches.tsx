import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useTabClearance } from '@/hooks/useLayout';

import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';

interface NoMatchesProps {
  query: string;
  /** An active filter may hide an existing client, so adding `query` is not offered then. */
  isFiltered: boolean;
  onAdd: () => void;
  onReset: () => void;
}

export function NoMatches({ query, isFiltered, onAdd, onReset }: NoMatchesProps) {
  const { t } = useTranslation();
  const paddingBottom = useTabClearance();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-2 px-4" style={{ paddingBottom }}>
        {!isFiltered && (
          <Button
            compact
            variant="tinted"
            icon="account-plus-outline"
            label={t('clients.picker.addTyped', { typed: query })}
            onPress={onAdd}
          />
        )}
        <EmptyState
          icon="account-search-outline"
          title={t('clients.noMatch.title')}
          message={t('clients.noMatch.message')}
          action={{
            label: t('clients.noMatch.action'),
            icon: 'filter-remove-outline',
            onPress: onReset,
          }}
        />
      </View>
    </ScrollView>
  );
}
