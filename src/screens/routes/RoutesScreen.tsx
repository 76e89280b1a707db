import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SPACING} from '../../theme/sizes';
import {ImportSheets} from '../fileImport/ImportSheets';
import {useFileImport} from '../fileImport/useFileImport';
import {RefreshButton} from '../segments/list/RefreshButton';
import {SegmentsView} from '../segments/list/SegmentsView';
import {RouteList} from './RouteList';
import {ROUTE_IMPORTER} from './routeImporter';

const SECTIONS = ['routes', 'segments'] as const;

export function RoutesScreen(): ReactElement {
  const {t} = useTranslation(['routes', 'segments']);
  const navigation = useNavigation();
  const {pickFile, sheetsProps} = useFileImport([ROUTE_IMPORTER]);
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('routes');

  function openBuilder(): void {
    navigation.navigate('RouteBuilder');
  }

  const routeActions = (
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
  );
  const header = (
    <>
      <ScreenHeader
        title={t(`${section}:title`)}
        actions={section === 'routes' ? routeActions : <RefreshButton />}
      />
      <View style={styles.sections}>
        <SegmentedControl
          label={t('segments:sectionsLabel')}
          variant="header"
          options={SECTIONS.map(value => ({value, label: t(`${value}:title`)}))}
          value={section}
          onChange={value => setSection(value)}
        />
      </View>
    </>
  );
  return (
    <>
      <Screen header={header}>
        {scrollProps =>
          section === 'routes' ? (
            <RouteList
              scrollProps={scrollProps}
              onImport={pickFile}
              onCreate={openBuilder}
            />
          ) : (
            <SegmentsView scrollProps={scrollProps} />
          )
        }
      </Screen>
      <ImportSheets {...sheetsProps} />
    </>
  );
}

const styles = StyleSheet.create({
  sections: {marginBottom: SPACING.m, marginHorizontal: SPACING.m},
});
