import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Logo} from '../../components/Logo';
import {useTheme} from '../../theme/theme';

/** Shown while the stored data loads. */
export function LaunchScreen(): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.screen, {backgroundColor: colors.brand}]}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {alignItems: 'center', flex: 1, justifyContent: 'center'},
});
