import sumBy from 'lodash/sumBy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardListItem} from '../../components/CardListItem';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {
  selectAreaLoadStatus,
  selectOfflineAreas,
} from '../../core/slices/offlineAreas.slice';
import {useRuntime} from '../../hooks/useRuntime';
import {useAppSelector} from '../../hooks/useStore';
import type {SettingsScreenProps} from '../../navigation/types';
import {SPACING} from '../../theme/sizes';
import {AreaStatusRow} from './AreaStatusRow';
import {formatSize} from './formatSize';
import {useDownloadAccess} from './useDownloadAccess';

export function OfflineMapsScreen({
  navigation,
}: SettingsScreenProps<'OfflineMaps'>): ReactElement {
  const {t} = useTranslation('maps');
  const {offlineMaps} = useRuntime();
  const loadStatus = useAppSelector(selectAreaLoadStatus);
  const areas = useAppSelector(selectOfflineAreas);
  const {status, runIfAllowed} = useDownloadAccess();
  const addAction = {
    label: t(`offline.list.add.${status}`),
    onPress: () => runIfAllowed(() => navigation.navigate('OfflineAreaPicker')),
  };

  if (loadStatus !== 'loaded' || areas.length === 0) {
    return (
      <Screen title={t('offline.title')} onBack={navigation.goBack}>
        {loadStatus === 'loaded' ? (
          <EmptyState
            icon="map-outline"
            title={t('offline.list.empty.title')}
            message={t('offline.list.empty.message')}>
            <Button {...addAction} />
          </EmptyState>
        ) : (
          <QueryFallback
            query={{
              isError: loadStatus === 'failed',
              refetch: () => offlineMaps.restoreAreas(),
            }}
            errorTitle={t('offline.list.loadFailed')}
          />
        )}
      </Screen>
    );
  }
  const size = formatSize(sumBy(areas, 'sizeMb'));
  return (
    <Screen
      title={t('offline.title')}
      onBack={navigation.goBack}
      actions={<IconButton {...addAction} icon="plus" variant="header" />}>
      {scrollProps => (
        <FlatList
          {...scrollProps}
          data={[...areas].reverse()}
          ListHeaderComponent={
            <Card
              title={t('offline.list.total', {size})}
              style={styles.summary}>
              <Text color="textSecondary">
                {t(
                  `offline.list.${status === 'locked' ? 'lockedHint' : 'hint'}`,
                )}
              </Text>
            </Card>
          }
          renderItem={({item, index}) => (
            <CardListItem index={index} itemCount={areas.length}>
              <AreaStatusRow area={item} title={item.name} />
            </CardListItem>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.xs, marginBottom: SPACING.m},
});
