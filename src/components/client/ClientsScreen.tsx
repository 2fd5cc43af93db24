import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useClientDirectory } from '@/hooks/client/useClientDirectory';
import { useFormats } from '@/hooks/useFormats';
import { useTabClearance } from '@/hooks/useLayout';
import { NO_FILTER } from '@/rules/client/directory';
import type { Client } from '@/types/client';

import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { SearchField } from '../common/SearchField';
import { TabScreen } from '../layout/Screen';
import { QuickClientSheet } from './form/QuickClientSheet';
import { ImportClientsButton } from './ImportClientsButton';
import { ClientFilters } from './list/ClientFilters';
import { ClientList } from './list/ClientList';
import { NoMatches } from './list/NoMatches';
import { SortButton } from './list/SortButton';

const addClient = () => router.push('/client/new');

function openClient({ id }: Client) {
  // The search field stays mounted, so its keyboard would remain open over the client page.
  Keyboard.dismiss();
  router.navigate(`/client/${id}`);
}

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
        <ImportClientsButton />
      </EmptyState>
    </TabScreen>
  );
}

export function ClientsScreen() {
  const { t } = useTranslation();
  const { number } = useFormats();
  const paddingBottom = useTabClearance();
  const { found, total, sort, setSort, filter, setFilter, query, setQuery } = useClientDirectory();
  const [isAdding, setIsAdding] = useState(false);
  if (total === 0) return <NoClientsYet />;

  function resetSearch() {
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
          resetKey={JSON.stringify([query, filter, sort])}
          showsSpend={sort === 'spend'}
          paddingBottom={paddingBottom}
          onPress={openClient}
        />
      ) : (
        <NoMatches
          query={query.trim()}
          isFiltered={filter.flags.length > 0 || filter.tags.length > 0}
          onAdd={() => setIsAdding(true)}
          onReset={resetSearch}
        />
      )}
      {isAdding && (
        <QuickClientSheet
          typed={query.trim()}
          onAdded={(client) => {
            setIsAdding(false);
            openClient(client);
          }}
          onClose={() => setIsAdding(false)}
        />
      )}
    </TabScreen>
  );
}
