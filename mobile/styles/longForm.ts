// A browser would lay out and paint the whole of a long form at each key. A phone does not, and ignores these.
import type { TextStyle, ViewStyle } from 'react-native';

const inBrowser = <Style>(css: object): Style => (process.env.EXPO_OS === 'web' ? css : {}) as Style;

export function skippedOffScreen(usualHeight: number): ViewStyle {
  return inBrowser({ contentVisibility: 'auto', containIntrinsicSize: `auto ${usualHeight}px` });
}

/** The input's text changes nothing around it. That holds only while it is no flex item. */
export const laidOutAlone = {
  parent: inBrowser<ViewStyle>({ display: 'block' }),
  input: inBrowser<TextStyle>({ display: 'block', contain: 'size layout', containIntrinsicHeight: '1lh' }),
};

export const paintedAlone = inBrowser<ViewStyle>({ willChange: 'scroll-position' });
