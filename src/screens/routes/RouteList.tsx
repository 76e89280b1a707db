import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {CardListItem} from '../../components/CardListItem';
import {EmptyState} from '../../components/EmptyState';
import {ErrorState} from '../../components/ErrorState';
import {ListRow} from '../../components/ListRow';
import {ListSkeleton} from '../../components/ListSkeleton';
import type {ScreenScrollProps} from '../../components/Screen';
import {Touchable} from '../../components/Touchable';
import {useListRoutesQuery} from '../../core/queries/routes.queries';
import {SPACING} from '../../theme/sizes';
import {RouteMenuButton} from './RouteMenuButton';
import {useRouteRowProps} from './useRouteRowProps';

interface Props {
  scrollProps: ScreenScrollProps;
  onImport(): void;
  onCreate(): void;
}

export function RouteList({
  scrollProps,
  onImport,
  onCreate,
}: Props): ReactElement {
  const {t} = useTranslation('routes');
  const navigation = useNavigation();
  const {data: routes, isError, refetch} = useListRoutesQuery();
  const getRowProps = useRouteRowProps();

  if (isError) {
    return <ErrorState title={t('loadFailed')} onRetry={refetch} />;
  }
  if (routes === undefined) {
    return (
      <Card>
        <ListSkeleton />
      </Card>
    );
  }
  return (
    <FlatList
      {...scrollProps}
      data={routes}
      renderItem={({item: route, index}) => (
        <CardListItem index={index} itemCount={routes.length}>
          <View style={styles.row}>
            <Touchable
              style={styles.link}
              onPress={() =>
                navigation.navigate('RouteDetail', {routeId: route.id})
              }>
              <ListRow {...getRowProps(route)} />
            </Touchable>
            <RouteMenuButton route={route} variant="plain" />
          </View>
        </CardListItem>
      )}
      ListEmptyComponent={
        <EmptyState title={t('empty.title')} message={t('empty.message')}>
          <Button label={t('empty.create')} onPress={onCreate} />
          <Button
            label={t('empty.import')}
            variant="tinted"
            onPress={onImport}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', marginRight: -SPACING.s},
  link: {flex: 1},
});
