import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconBadge} from '../../components/IconBadge';
import {ToggleRow} from '../../components/ToggleRow';
import {scaleSize} from '../../theme/sizes';
import {useLiveTracking} from './useLiveTracking';

/** Home's row. Switching it on opens the screen, from which the link is sent. */
export function LiveTrackingRow(): ReactElement {
  const {t} = useTranslation('liveTracking');
  const navigation = useNavigation();
  const {isOn, statusText, setSharing} = useLiveTracking(openScreen);

  function openScreen(): void {
    // The user can press Start while the link is being created.
    if (navigation.isFocused()) {
      navigation.navigate('LiveTracking');
    }
  }

  return (
    <ToggleRow
      title={t('title')}
      subtitle={statusText}
      leading={
        <View style={styles.badge}>
          <IconBadge icon="access-point" />
        </View>
      }
      isOn={isOn}
      onChange={setSharing}
      onPress={openScreen}
    />
  );
}

const styles = StyleSheet.create({
  // As wide as the route's thumbnail above it.
  badge: {alignItems: 'center', width: scaleSize(54)},
});
