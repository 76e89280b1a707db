import {Dimensions} from 'react-native';

let currentFontScale = 1;

// react-native-web reports a `fontScale` of 1 on each resize.
Dimensions.addEventListener('change', ({window}) => {
  Object.assign(window, {fontScale: currentFontScale});
});

/** Reports a text size setting to `useWindowDimensions`, as a phone does. */
export function setFontScale(fontScale: number): void {
  currentFontScale = fontScale;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
