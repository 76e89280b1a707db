import {usePreventRemove} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {GeoPoint} from '../../domain/geo/point';
import {RADII, SPACING} from '../../theme/sizes';
import {useTheme} from '../../theme/theme';
import {Touchable} from '../Touchable';
import {ActivityMap, type ActivityMapProps} from './ActivityMap';
import {MAP_HEADER_HEIGHT, MapHeader, type MapHeaderProps} from './MapHeader';
import {PINNED_MAP_HEIGHT, PinnedMap} from './PinnedMap';

/** How far the first card covers the map. */
const CARD_OVERLAP = RADII.card;
/** Of the window's height. */
const MAP_HEIGHT_FRACTION = 0.41;

interface Props extends MapHeaderProps {
  /** Absent while the content loads. */
  map?: Omit<ActivityMapProps, 'insets' | 'isInteractive' | 'style'>;
  footer?: ReactNode;
  /** Cards. */
  children: ReactNode;
}

/**
 * The frame of a screen that starts with a map. A press on the map expands it, to pan and zoom.
 * If the `scrubber` marker moves while the map is scrolled away, a copy is pinned until the next scroll.
 */
export function MapScreen({
  map,
  footer,
  children,
  ...headerProps
}: Props): ReactElement {
  const {t} = useTranslation('maps');
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_FRACTION;
  const [isExpanded, setIsExpanded] = useState(false);
  const [isMapScrolledOut, setIsMapScrolledOut] = useState(false);
  const [canPinMap, setCanPinMap] = useState(false);
  const [pointAtLastScroll, setPointAtLastScroll] = useState<GeoPoint>();
  usePreventRemove(isExpanded, () => setIsExpanded(false));

  const headerHeight = insets.top + MAP_HEADER_HEIGHT;
  const bottomPadding = Math.max(insets.bottom, SPACING.m);
  const mapTopInset = headerHeight - SPACING.l;
  const scrubber = map?.markers?.find(({kind}) => kind === 'scrubber');
  const isMapPinned =
    canPinMap && scrubber !== undefined && scrubber.point !== pointAtLastScroll;

  function handleScroll(offsetY: number): void {
    const visibleMapHeight = mapHeight - CARD_OVERLAP - offsetY;
    setIsMapScrolledOut(visibleMapHeight < headerHeight);
    setCanPinMap(visibleMapHeight < insets.top + PINNED_MAP_HEIGHT);
    setPointAtLastScroll(scrubber?.point);
  }

  return (
    <View style={[styles.fill, {backgroundColor: colors.background}]}>
      <View aria-hidden={isExpanded} style={styles.fill}>
        <ScrollView
          contentContainerStyle={{
            paddingBottom: footer ? SPACING.m : bottomPadding,
          }}
          keyboardShouldPersistTaps="handled"
          onScroll={event => handleScroll(event.nativeEvent.contentOffset.y)}
          scrollEventThrottle={32}
          showsVerticalScrollIndicator={false}>
          <View style={{backgroundColor: colors.border, height: mapHeight}}>
            {map && (
              <Touchable
                aria-label={t('expand')}
                onPress={() => setIsExpanded(true)}
                style={styles.fill}>
                <ActivityMap
                  {...map}
                  insets={{top: mapTopInset, bottom: CARD_OVERLAP}}
                  isInteractive={false}
                />
              </Touchable>
            )}
          </View>
          <View style={styles.cards}>{children}</View>
        </ScrollView>
        {footer ? (
          <View style={[styles.footer, {paddingBottom: bottomPadding}]}>
            {footer}
          </View>
        ) : null}
        {map && isMapPinned && <PinnedMap {...map} />}
        <MapHeader
          {...headerProps}
          isOpaque={isMapScrolledOut && !isMapPinned}
        />
      </View>
      {map && isExpanded && (
        <View style={StyleSheet.absoluteFill}>
          <ActivityMap
            {...map}
            insets={{top: mapTopInset, bottom: insets.bottom}}
          />
          <MapHeader onBack={() => setIsExpanded(false)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  cards: {
    gap: SPACING.m,
    marginHorizontal: SPACING.m,
    marginTop: -CARD_OVERLAP,
  },
  footer: {gap: SPACING.s, paddingHorizontal: SPACING.l, paddingTop: SPACING.s},
});
