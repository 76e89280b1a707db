import {useIsFocused} from '@react-navigation/native';
import {
  type ComponentRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import {Animated, Easing, ScrollView, StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import RawBottomSheet from 'react-native-raw-bottom-sheet';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADII, SPACING} from '../theme/sizes';
import {useTheme} from '../theme/theme';
import {CloseButton} from './CloseButton';
import {DoubleTapBlocker} from './DoubleTapBlocker';
import {Text} from './Text';
import {enqueueModal} from './modalQueue';

const SLIDE_DISTANCE = 320;
const SLIDE_DURATION_MS = 220;

interface Props extends PropsWithChildren {
  isOpen: boolean;
  onClose(): void;
  title?: string;
  /** Shown at the end of the title's row, in place of the close button. */
  accessory?: ReactNode;
  /** For content with its own FlatList: a fixed height and no scroll view. */
  hasList?: boolean;
  /** Stays visible below the content. */
  footer?: ReactNode;
}

/**
 * A bottom sheet as high as its content. It hides toasts, so show errors inside it.
 * It waits until any other sheet has closed, so never nest one in another.
 */
export function Sheet({isOpen, ...sheetProps}: Props): ReactElement | null {
  // A modal would stay above a screen that opens by itself, as after a 401.
  const isFocused = useIsFocused();
  return isOpen && isFocused ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({
  onClose,
  title,
  accessory,
  hasList,
  footer,
  children,
}: Omit<Props, 'isOpen'>): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const sheetRef = useRef<ComponentRef<typeof RawBottomSheet>>(null);
  const onCloseRef = useRef(onClose);
  const [offset] = useState(
    () => new Animated.Value(isMotionReduced ? 0 : SLIDE_DISTANCE),
  );

  // After a drag, the library calls the `onClose` of its first render.
  useEffect(() => {
    onCloseRef.current = onClose;
  }, [onClose]);

  useEffect(() => {
    // The library animates to a fixed height, so the slide is our own. Its
    // container accepts values of Animated, but not of Reanimated.
    const slide = Animated.timing(offset, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    const dequeueModal = enqueueModal(() => {
      sheetRef.current?.open();
      slide.start();
    });
    return () => {
      dequeueModal();
      slide.stop();
    };
  }, [offset]);

  const bottomPadding = Math.max(insets.bottom, SPACING.l);
  const contentStyle = [
    styles.content,
    {paddingBottom: footer ? SPACING.xs : bottomPadding},
  ];
  return (
    <RawBottomSheet
      ref={sheetRef}
      draggable
      closeOnPressBack
      openDuration={0}
      closeDuration={0}
      onClose={() => onCloseRef.current()}
      customModalProps={{supportedOrientations: ['portrait', 'landscape']}}
      customAvoidingViewProps={{behavior: 'padding'}}
      customStyles={{
        wrapper: {
          backgroundColor: colors.scrim,
          paddingTop: insets.top + SPACING.l,
        },
        container: [
          styles.sheet,
          hasList && styles.listSheet,
          {backgroundColor: colors.surface, top: offset},
        ],
        draggableIcon: {backgroundColor: colors.border},
      }}>
      <GestureHandlerRootView
        onAccessibilityEscape={() => onClose()}
        style={hasList ? styles.fill : styles.shrink}>
        {title !== undefined && (
          <View style={styles.header}>
            <Text
              role="heading"
              variant="heading"
              numberOfLines={2}
              style={styles.fill}>
              {title}
            </Text>
            {accessory ?? <CloseButton onPress={onClose} />}
          </View>
        )}
        {hasList ? (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        ) : (
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}>
            {children}
          </ScrollView>
        )}
        {footer ? (
          <View style={[styles.content, {paddingBottom: bottomPadding}]}>
            {footer}
          </View>
        ) : null}
        <DoubleTapBlocker />
      </GestureHandlerRootView>
    </RawBottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    flexShrink: 1,
    height: 'auto',
    maxWidth: 560,
  },
  listSheet: {height: 560},
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.s,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.xl,
  },
  content: {
    gap: SPACING.m,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.s,
  },
  fill: {flex: 1},
  shrink: {flexShrink: 1},
});
