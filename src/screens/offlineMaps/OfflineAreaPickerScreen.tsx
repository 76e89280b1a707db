import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Text} from '../../components/Text';
import {ActivityMap} from '../../components/map/ActivityMap';
import {MAP_HEADER_HEIGHT, MapHeader} from '../../components/map/MapHeader';
import {selectOfflineAreas} from '../../core/slices/offlineAreas.slice';
import {selectUnits} from '../../core/slices/profile.slice';
import type {OfflineArea} from '../../domain/offlineMaps/offlineArea';
import {getDistanceUnitM} from '../../domain/units';
import {useMapSource} from '../../hooks/useMapSource';
import {useAppSelector} from '../../hooks/useStore';
import {getUnitLabel} from '../../i18n/formatQuantity';
import {i18n} from '../../i18n/i18n';
import type {SettingsScreenProps} from '../../navigation/types';
import {RADII, SPACING} from '../../theme/sizes';
import {type DownloadRequest, DownloadSheet} from './DownloadSheet';
import {useSquareSelection} from './useSquareSelection';

/** Kilometers or miles. */
const WIDTHS = [10, 20, 30];

function createDefaultName(areas: OfflineArea[]): string {
  for (let areaNumber = 1; ; areaNumber++) {
    const name = i18n.t('maps:offline.picker.defaultName', {areaNumber});
    if (areas.every(area => area.name !== name)) {
      return name;
    }
  }
}

export function OfflineAreaPickerScreen({
  navigation,
}: SettingsScreenProps<'OfflineAreaPicker'>): ReactElement {
  const {t} = useTranslation('maps');
  const insets = useSafeAreaInsets();
  const source = useMapSource();
  const units = useAppSelector(selectUnits);
  const areas = useAppSelector(selectOfflineAreas);
  const [width, setWidth] = useState(WIDTHS[0]);
  const [request, setRequest] = useState<DownloadRequest>();
  const {bbox, mapProps} = useSquareSelection(width * getDistanceUnitM(units));

  return (
    <View style={styles.screen}>
      <ActivityMap
        {...mapProps}
        source={source}
        insets={{top: insets.top + MAP_HEADER_HEIGHT, bottom: RADII.card}}
      />
      <Card
        style={[
          styles.panel,
          {paddingBottom: Math.max(insets.bottom, SPACING.l)},
        ]}>
        <View>
          <Text role="heading" variant="heading">
            {t('offline.picker.title')}
          </Text>
          <Text color="textSecondary">{t('offline.picker.hint')}</Text>
        </View>
        <SegmentedControl<number>
          label={t('offline.picker.width')}
          options={WIDTHS.map(value => ({
            value,
            label: `${value} ${getUnitLabel('distance', units)}`,
          }))}
          value={width}
          onChange={setWidth}
        />
        <Button
          label={t('offline.picker.confirm')}
          isDisabled={bbox === undefined}
          onPress={() =>
            setRequest({
              details: {name: createDefaultName(areas)},
              extent: {bbox},
            })
          }
        />
      </Card>
      <MapHeader onBack={navigation.goBack} />
      {request && (
        <DownloadSheet
          {...request}
          onClose={() => setRequest(undefined)}
          onStart={navigation.goBack}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  panel: {
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    marginTop: -RADII.card,
  },
});
