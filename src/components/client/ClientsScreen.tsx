import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useClientDirectory } from '@/hooks/client/useClientDirectory';
import { useFormats } from '@/hooks/useFormats';
import { useTabClearance } from '@/hooks/useLayout';
import { NO_FILTER } from '@/rules/client/directory';
import type { Client } from '@/types/client';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { SearchField } from '../common/SearchField';
import { TabScreen } from '../layout/Screen';
import { ClientFilters } from './list/ClientFilters';
import { ClientList } from './list/ClientList';
import { SortButton } from './list/SortButton';

const addClient = () => router.push('/client/new');
const openClient = ({ id }: Client) => router.navigate(`/client/${id}`);

function NoClientsYet() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.clients')}>
      <EmptyState
        icon="account-heart-outline"
        title={t('clients.empty.title')}
        message={t('clients.empty.message')}
        action={{ label: t('clients.add'), onPress: addClient }}
      >
        <Button
          compact
          variant="quiet"
          icon="tray-arrow-down"
          label={t('clients.empty.import')}
          onPress={() => router.push('/import')}
        />
      </EmptyState>
    </TabScreen>
  );
}

export function ClientsScreen() {
  const { t } = useTranslation();
  const { number } = useFormats();
  const paddingBottom = useTabClearance();
  const { found, total, sort, setSort, filter, setFilter, query, setQuery } = useClientDirectory();
  if (total === 0) return <NoClientsYet />;

  function showEveryone() {
    setQuery('');
    setFilter(NO_FILTER);
  }

  return (
    <TabScreen
      scrolls={false}
      title={t('common.tabs.clients')}
      subtitle={
        found.length === total
          ? t('clients.count', { count: total, total: number(total) })
          : t('clients.countFound', { found: number(found.length), total: number(total) })
      }
      actions={
        <>
          <SortButton value={sort} onChange={setSort} />
          <IconButton
            icon="account-plus-outline"
            tone="gold"
            label={t('clients.add')}
            onPress={addClient}
          />
        </>
      }
    >
      <View className="gap-1.5 px-4 pb-1.5 pt-3">
        <SearchField label={t('clients.search')} value={query} onChange={setQuery} />
        <ClientFilters value={filter} onChange={setFilter} />
      </View>
      {found.length > 0 ? (
        <ClientList
          clients={found}
          question={JSON.stringify([query, filter, sort])}
          showsSpend={sort === 'spend'}
          paddingBottom={paddingBottom}
          onPress={openClient}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <View className="px-4" style={{ paddingBottom }}>
            <EmptyState
              icon="account-search-outline"
              title={t('clients.noMatch.title')}
              message={t('clients.noMatch.message')}
              action={{
                label: t('clients.noMatch.action'),
                icon: 'filter-remove-outline',
                onPress: showEveryone,
              }}
            />
          </View>
        </ScrollView>
      )}
    </TabScreen>
  );
}
