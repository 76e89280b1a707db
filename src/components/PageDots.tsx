import range from 'lodash/range';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADII} from '../theme/sizes';
import {useTheme} from '../theme/theme';
import {Text} from './Text';

const MAX_DOT_COUNT = 7;

interface Props {
  pageCount: number;
  pageIndex: number;
}

export function PageDots({pageCount, pageIndex}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const position = t('pagePosition', {pageNumber: pageIndex + 1, pageCount});
  if (pageCount > MAX_DOT_COUNT) {
    return (
      <Text variant="chip" color="textSecondary">
        {position}
      </Text>
    );
  }
  return (
    <View accessible aria-label={position} style={styles.row}>
      {range(pageCount).map(index => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex && styles.currentDot,
            {
              backgroundColor:
                index === pageIndex ? colors.text : colors.inactive,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6},
  dot: {borderRadius: RADII.pill, height: 6, width: 6},
  currentDot: {width: 18},
});
