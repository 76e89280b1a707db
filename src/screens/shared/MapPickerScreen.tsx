import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Card} from '../../components/Card';
import {Heading} from '../../components/Heading';
import {
  ActivityMap,
  type ActivityMapProps,
} from '../../components/map/ActivityMap';
import {
  MAP_HEADER_HEIGHT,
  MapHeader,
  type MapHeaderProps,
} from '../../components/map/MapHeader';
import {useMapSource} from '../../hooks/useMapSource';
import {RADII, SPACING} from '../../theme/sizes';

interface Props extends MapHeaderProps {
  title: string;
  hint: string;
  map: Omit<ActivityMapProps, 'source' | 'insets'>;
  /** The controls of the panel. */
  children: ReactNode;
}

/** The frame of a screen on which the user chooses an area: a map above a panel. */
export function MapPickerScreen({
  title,
  hint,
  map,
  children,
  ...headerProps
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const source = useMapSource();
  return (
    <View style={styles.screen}>
      <ActivityMap
        {...map}
        source={source}
        insets={{top: insets.top + MAP_HEADER_HEIGHT, bottom: RADII.card}}
      />
      <Card
        style={[
          styles.panel,
          {paddingBottom: Math.max(insets.bottom, SPACING.l)},
        ]}>
        <Heading title={title} message={hint} />
        {children}
      </Card>
      <MapHeader {...headerProps} />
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
