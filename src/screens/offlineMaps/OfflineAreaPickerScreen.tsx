import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {SegmentedControl} from '../../components/SegmentedControl';
import {selectOfflineAreas} from '../../core/slices/offlineAreas.slice';
import {selectUnits} from '../../core/slices/profile.slice';
import type {OfflineArea} from '../../domain/offlineMaps/offlineArea';
import {getDistanceUnitM} from '../../domain/units';
import {useAppSelector} from '../../hooks/useStore';
import {getUnitLabel} from '../../i18n/formatQuantity';
import {i18n} from '../../i18n/i18n';
import type {SettingsScreenProps} from '../../navigation/types';
import {MapPickerScreen} from '../shared/MapPickerScreen';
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
  const units = useAppSelector(selectUnits);
  const areas = useAppSelector(selectOfflineAreas);
  const [width, setWidth] = useState(WIDTHS[0]);
  const [request, setRequest] = useState<DownloadRequest>();
  const {bbox, mapProps} = useSquareSelection(width * getDistanceUnitM(units));

  return (
    <MapPickerScreen
      title={t('offline.picker.title')}
      hint={t('offline.picker.hint')}
      map={mapProps}
      onBack={navigation.goBack}>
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
      {request && (
        <DownloadSheet
          {...request}
          onClose={() => setRequest(undefined)}
          onStart={navigation.goBack}
        />
      )}
    </MapPickerScreen>
  );
}
