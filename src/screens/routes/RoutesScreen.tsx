import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ImportSheets} from '../fileImport/ImportSheets';
import {useFileImport} from '../fileImport/useFileImport';
import {RouteList} from './RouteList';
import {ROUTE_IMPORTER} from './routeImporter';

export function RoutesScreen(): ReactElement {
  const {t} = useTranslation('routes');
  const navigation = useNavigation();
  const {pickFile, sheetsProps} = useFileImport([ROUTE_IMPORTER]);

  function openBuilder(): void {
    navigation.navigate('RouteBuilder');
  }

  return (
    <>
      <Screen
        title={t('title')}
        actions={
          <>
            <IconButton
              icon="tray-arrow-down"
              label={t('import')}
              variant="header"
              onPress={pickFile}
            />
            <IconButton
              icon="plus"
              label={t('create')}
              variant="header"
              onPress={openBuilder}
            />
          </>
        }>
        {scrollProps => (
          <RouteList
            scrollProps={scrollProps}
            onImport={pickFile}
            onCreate={openBuilder}
          />
        )}
      </Screen>
      <ImportSheets {...sheetsProps} />
    </>
  );
}
