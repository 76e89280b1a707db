import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {DetailSkeleton} from '../../components/DetailSkeleton';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {useListActivitiesInfiniteQuery} from '../../core/queries/activities.queries';
import type {Sport} from '../../domain/sport';
import {ImportSheets} from '../fileImport/ImportSheets';
import {StartActivityButton} from '../recording/StartActivityButton';
import {useActivityImport} from './import/useActivityImport';
import {ActivityList} from './list/ActivityList';
import {SearchCard} from './list/SearchCard';
import {SportFilter} from './list/SportFilter';
import {TotalsCard} from './list/TotalsCard';

export function HistoryScreen(): ReactElement {
  const {pickFiles, sheetsProps} = useActivityImport();
  return (
    <>
      <HistoryContent onImport={pickFiles} />
      <ImportSheets {...sheetsProps} />
    </>
  );
}

function HistoryContent({onImport}: {onImport(): void}): ReactElement {
  const {t} = useTranslation(['history', 'sharing']);
  const [sport, setSport] = useState<Sport>();
  // Absent while the search is closed.
  const [query, setQuery] = useState<string>();
  const {data, currentData, isError, hasNextPage, fetchNextPage, refetch} =
    useListActivitiesInfiniteQuery({sport, query});

  const isSearching = query !== undefined;
  const isHistoryEmpty =
    !isSearching && !sport && currentData?.pages[0].activities.length === 0;
  const sportFilter = <SportFilter sport={sport} onChange={setSport} />;
  const importButton = (
    <IconButton
      icon="tray-arrow-down"
      label={t('sharing:import.action')}
      variant="header"
      onPress={onImport}
    />
  );

  if (isError || data === undefined) {
    return (
      <Screen title={t('title')}>
        {!isError && <DetailSkeleton />}
        <QueryFallback
          query={{isError, refetch}}
          errorTitle={t('loadFailed')}
        />
      </Screen>
    );
  }
  if (isHistoryEmpty) {
    return (
      <Screen title={t('title')} actions={importButton}>
        <EmptyState title={t('empty.title')} message={t('empty.message')}>
          <StartActivityButton />
          <Button
            label={t('sharing:import.emptyAction')}
            variant="tinted"
            onPress={onImport}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      actions={
        <>
          <IconButton
            icon={isSearching ? 'close' : 'magnify'}
            label={isSearching ? t('search.close') : t('search.open')}
            variant="header"
            onPress={() => setQuery(isSearching ? undefined : '')}
          />
          {importButton}
        </>
      }>
      {scrollProps => (
        <ActivityList
          {...scrollProps}
          pages={data.pages}
          onEndReached={() => hasNextPage && fetchNextPage()}
          header={
            isSearching ? (
              <SearchCard
                query={query}
                accessory={sportFilter}
                onChange={setQuery}
              />
            ) : (
              <TotalsCard sport={sport} accessory={sportFilter} />
            )
          }
        />
      )}
    </Screen>
  );
}
