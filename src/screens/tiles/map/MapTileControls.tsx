import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {useSettings} from '../../../hooks/useSettings';
import {SPACING} from '../../../theme/sizes';

interface Props {
  isFollowing: boolean;
  onFollowingToggle(): void;
}

export function MapTileControls({
  isFollowing,
  onFollowingToggle,
}: Props): ReactElement {
  const {t} = useTranslation('maps');
  const [{isMapHeadingUp, isVoiceEnabled}, updateSettings] = useSettings();
  return (
    <View style={styles.controls}>
      <IconButton
        icon={isFollowing ? 'arrow-all' : 'crosshairs-gps'}
        label={isFollowing ? t('live.explore') : t('live.follow')}
        variant={isFollowing ? 'surface' : 'primary'}
        onPress={onFollowingToggle}
      />
      <View style={styles.column}>
        <IconButton
          icon={isMapHeadingUp ? 'navigation-outline' : 'compass-outline'}
          label={isMapHeadingUp ? t('live.northUp') : t('live.headingUp')}
          variant="surface"
          isDisabled={!isFollowing}
          onPress={() => updateSettings({isMapHeadingUp: !isMapHeadingUp})}
        />
        <IconButton
          icon={isVoiceEnabled ? 'volume-high' : 'volume-off'}
          label={isVoiceEnabled ? t('live.mute') : t('live.unmute')}
          variant="surface"
          onPress={() => updateSettings({isVoiceEnabled: !isVoiceEnabled})}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    left: SPACING.s,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: SPACING.s,
    top: SPACING.s,
  },
  column: {gap: SPACING.s},
});
