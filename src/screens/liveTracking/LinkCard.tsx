import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {showToast} from '../../components/Toast';
import type {LiveShare} from '../../domain/liveTracking/liveShare';
import {useRuntime} from '../../hooks/useRuntime';
import {RADII, SPACING} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {RevokeButton} from './RevokeButton';
import {useFailureToast} from './useFailureToast';

interface Props {
  share: LiveShare;
}

export function LinkCard({share}: Props): ReactElement {
  const {t} = useTranslation('liveTracking');
  const {colors} = useTheme();
  const {clipboard, shareSheet} = useRuntime().device;
  const showFailure = useFailureToast();

  function copyLink(): void {
    clipboard.setText(share.url);
    showToast('success', t('link.copied'));
  }

  function shareLink(): void {
    shareSheet.shareLink(share.url, t('link.shareMessage')).catch(showFailure);
  }

  return (
    <Card title={t('link.title')} accessory={<RevokeButton share={share} />}>
      <View style={[styles.link, {backgroundColor: colors.surfaceMuted}]}>
        <Text numberOfLines={1} style={styles.url}>
          {share.url}
        </Text>
        <IconButton
          icon="content-copy"
          label={t('link.copy')}
          variant="link"
          onPress={copyLink}
        />
      </View>
      <Button
        icon="share-variant"
        label={t('link.share')}
        onPress={shareLink}
      />
      <Text variant="caption" color="textSecondary">
        {t(share.isActive ? 'link.activeHint' : 'link.stoppedHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    flexDirection: 'row',
    padding: SPACING.xs,
    paddingLeft: SPACING.l,
  },
  url: {flex: 1},
});
