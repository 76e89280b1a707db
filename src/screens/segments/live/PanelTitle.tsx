import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import type {LiveSegment} from '../../../domain/segments/liveSegments';
import {useRuntime} from '../../../hooks/useRuntime';
import {SPACING, TOUCH_TARGET_SIZE} from '../../../theme/sizes';

interface Props {
  choices: LiveSegment[];
  current: LiveSegment;
}

export function PanelTitle({choices, current}: Props): ReactElement {
  const {t} = useTranslation(['segments', 'common']);
  const {race} = useRuntime();

  const index = choices.indexOf(current);
  const next = choices[(index + 1) % choices.length];
  return (
    <View style={styles.title}>
      <Icon name="flag-checkered" color="track" size={20} />
      <Text
        variant="cardTitle"
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.name}>
        {current.segment.name}
      </Text>
      {choices.length > 1 && (
        <Chip
          label={t('common:pagePosition', {
            pageNumber: index + 1,
            pageCount: choices.length,
          })}
          accessibilityLabel={t('live.switch')}
          trailingIcon="swap-horizontal"
          variant="action"
          onPress={() => race.chooseSegment(next.segment.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The row's own height replaces the top padding of the panel.
  title: {
    alignItems: 'center',
    flexDirection: 'row',
    height: TOUCH_TARGET_SIZE,
    marginTop: -SPACING.xs,
  },
  name: {flex: 1, marginHorizontal: SPACING.s},
});
