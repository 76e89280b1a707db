import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {IconBadge} from '../../components/IconBadge';
import {OptionRow} from '../../components/OptionRow';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {Touchable} from '../../components/Touchable';
import {
  selectActiveBike,
  selectBikes,
  setActiveBike,
} from '../../core/slices/bikes.slice';
import {useSheet} from '../../hooks/useSheet';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {formatBikeDetails} from '../../i18n/formatBikeDetails';
import {useUnits} from '../../i18n/unitsContext';
import {StatusLabel} from './StatusLabel';

export function BikeSelector(): ReactElement {
  const {t} = useTranslation('home');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const units = useUnits();
  const bikes = useAppSelector(selectBikes);
  const activeBike = useAppSelector(selectActiveBike);
  const {openSheet, sheetProps} = useSheet();

  function handleSelect(bikeId: string): void {
    sheetProps.onClose();
    dispatch(setActiveBike(bikeId));
  }

  function handleManage(): void {
    sheetProps.onClose();
    navigation.navigate('Tabs', {
      screen: 'SettingsTab',
      params: {screen: 'Bikes', initial: false},
    });
  }

  return (
    <>
      <Touchable
        aria-label={t('bike.current', {name: activeBike.name})}
        onPress={openSheet}
        style={styles.button}>
        <StatusLabel icon="bike" color="textSecondary" text={activeBike.name} />
      </Touchable>
      <Sheet {...sheetProps} title={t('bike.choose')}>
        <RowGroup>
          {bikes.map(bike => (
            <OptionRow
              key={bike.id}
              title={bike.name}
              subtitle={formatBikeDetails(bike, units)}
              leading={<IconBadge icon="bike" />}
              isSelected={bike === activeBike}
              onPress={() => handleSelect(bike.id)}
            />
          ))}
        </RowGroup>
        <Button
          label={t('bike.manage')}
          variant="tinted"
          onPress={handleManage}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {maxWidth: '100%'},
});
