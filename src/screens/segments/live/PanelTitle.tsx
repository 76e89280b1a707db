import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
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
    <View style={styles.row}>
      <Icon name="flag-checkered" color="track" size={20} />
      <Text
        variant="cardTitle"
        allowFontScaling={false}
        numberOfLines={1}
        style={styles.name}>
        {current.segment.name}
      </Text>
      {choices.length > 1 && (
        <Touchable
          aria-label={t('live.switch')}
          onPress={() => race.chooseSegment(next.segment.id)}
          style={styles.row}>
          <Text variant="chip" color="primary" allowFontScaling={false}>
            {t('common:pagePosition', {
              pageNumber: index + 1,
              pageCount: choices.length,
            })}
          </Text>
          <Icon name="swap-horizontal" color="primary" size={20} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.s,
    height: TOUCH_TARGET_SIZE,
  },
  name: {flex: 1},
});
