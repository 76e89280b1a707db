import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '../domain/geo/projection';

/** Returns a view's size, absent before its first layout, and its `onLayout` handler. */
export function useLayoutSize(): [
  Size | undefined,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size>();

  function handleLayout({nativeEvent}: LayoutChangeEvent): void {
    const {width, height} = nativeEvent.layout;
    // A view on a hidden screen can report a width of 0.
    if (width > 0 && (width !== size?.width || height !== size.height)) {
      setSize({width, height});
    }
  }

  return [size, handleLayout];
}
