import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {NameSheet} from '../../components/NameSheet';
import {SegmentedControl} from '../../components/SegmentedControl';
import {
  savePrivacyZone,
  selectPrivacyZones,
} from '../../core/slices/privacyZones.slice';
import {
  PRIVACY_ZONE_RADII_M,
  type PrivacyZoneRadius,
} from '../../domain/privacyZones';
import {useSheet} from '../../hooks/useSheet';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useUnits} from '../../i18n/unitsContext';
import type {RootScreenProps} from '../../navigation/types';
import {DiscardGuard} from '../shared/DiscardGuard';
import {MapPickerScreen} from '../shared/MapPickerScreen';
import {PlaceSearchSheet} from '../shared/PlaceSearchSheet';
import {DeleteZoneButton} from './DeleteZoneButton';
import {useZoneDraft} from './useZoneDraft';

const MAX_NAME_LENGTH = 40;

export function PrivacyZoneEditorScreen({
  navigation,
  route,
}: RootScreenProps<'PrivacyZoneEditor'>): ReactElement {
  const {t} = useTranslation(['privacy', 'common']);
  const dispatch = useAppDispatch();
  const units = useUnits();
  const zones = useAppSelector(selectPrivacyZones);
  const savedZone = zones.find(({id}) => id === route.params.zoneId);
  const {zone, radiusM, isChanged, mapProps, setRadiusM, focusPoint} =
    useZoneDraft(savedZone);
  const nameSheet = useSheet();
  const searchSheet = useSheet();
  const isClosingRef = useRef(false);

  function closeEditor(): void {
    isClosingRef.current = true;
    navigation.goBack();
  }

  function handleSave(name: string): void {
    if (zone) {
      dispatch(savePrivacyZone({...zone, name}));
      closeEditor();
    }
  }

  const defaultName = zones.length === 0 ? t('editor.firstName') : '';
  return (
    <MapPickerScreen
      title={savedZone?.name ?? t('editor.title')}
      hint={t('editor.hint')}
      map={mapProps}
      onBack={navigation.goBack}
      actions={
        <>
          <IconButton
            icon="magnify"
            label={t('editor.search')}
            variant="surface"
            onPress={searchSheet.openSheet}
          />
          {savedZone && (
            <>
              <IconButton
                icon="pencil-outline"
                label={t('common:rename')}
                variant="surface"
                onPress={nameSheet.openSheet}
              />
              <DeleteZoneButton zone={savedZone} onDeleted={closeEditor} />
            </>
          )}
        </>
      }>
      <SegmentedControl<PrivacyZoneRadius>
        label={t('editor.radius')}
        options={PRIVACY_ZONE_RADII_M.map(value => ({
          value,
          label: t(`radii.${units}.${value}`),
        }))}
        value={radiusM}
        onChange={setRadiusM}
      />
      <Button
        label={t('editor.save')}
        isDisabled={zone === undefined}
        onPress={
          savedZone ? () => handleSave(savedZone.name) : nameSheet.openSheet
        }
      />
      <PlaceSearchSheet
        {...searchSheet.sheetProps}
        center={zone?.center}
        onSelect={focusPoint}
      />
      <NameSheet
        {...nameSheet.sheetProps}
        title={t('editor.nameTitle')}
        initialName={savedZone?.name ?? defaultName}
        maxLength={MAX_NAME_LENGTH}
        onSave={handleSave}
      />
      <DiscardGuard hasUnsavedChanges={isChanged} bypassRef={isClosingRef} />
    </MapPickerScreen>
  );
}
