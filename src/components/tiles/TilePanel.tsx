import {type ReactElement, type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Size} from '../../domain/geo/projection';
import {Text} from '../Text';
import {fitTileHeader} from './fitTileHeader';

/** The area under the label row. It reaches the tile's edges; `padding` is the label's inset. */
export interface TileBody extends Size {
  padding: number;
}

interface Props {
  size: Size;
  label: string;
  /** A unit or a summary at the end of the label row. It is left out if it does not fit. */
  detail?: string;
  /** What a screen reader says after the label. */
  spokenValue?: string;
  children(body: TileBody): ReactNode;
}

/** The label row that value tiles and graphical tiles share, above their content. */
export function TilePanel({
  size: {width, height},
  label,
  detail = '',
  spokenValue = detail,
  children,
}: Props): ReactElement {
  const header = useMemo(
    () => fitTileHeader(label, detail, {width, height}),
    [label, detail, width, height],
  );
  const {padding, top, fontSize} = header;
  const bodyHeight = height - header.height;
  const texts = header.showsDetail ? [header.text, detail] : [header.text];
  return (
    <View accessible aria-label={`${label}: ${spokenValue}`.trim()}>
      <View
        style={[
          styles.header,
          {height: header.height, paddingHorizontal: padding, paddingTop: top},
        ]}>
        {texts.map((text, index) => (
          <Text
            key={index}
            variant="chip"
            color="textSecondary"
            allowFontScaling={false}
            numberOfLines={1}
            style={{fontSize, lineHeight: header.height - top}}>
            {text}
          </Text>
        ))}
      </View>
      <View style={[styles.body, {height: bodyHeight}]}>
        {children({width, height: bodyHeight, padding})}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', justifyContent: 'space-between'},
  body: {alignItems: 'center', justifyContent: 'center'},
});
