import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {CardListItem} from '../../components/CardListItem';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {QueryFallback} from '../../components/QueryFallback';
import type {ScreenScrollProps} from '../../components/Screen';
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
  const query = useListRoutesQuery();
  const getRowProps = useRouteRowProps();

  const routes = query.data;
  if (query.isError || routes === undefined) {
    return <QueryFallback query={query} errorTitle={t('loadFailed')} />;
  }
  return (
    <FlatList
      {...scrollProps}
      data={routes}
      renderItem={({item: route, index}) => (
        <CardListItem index={index} itemCount={routes.length}>
          <View style={styles.row}>
            <ListRow
              {...getRowProps(route)}
              trailing={false}
              accessory={<RouteMenuButton route={route} variant="plain" />}
              onPress={() =>
                navigation.navigate('RouteDetail', {routeId: route.id})
              }
            />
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
  row: {marginRight: -SPACING.s},
});
