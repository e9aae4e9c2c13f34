import type { ViewStyle } from 'react-native';

/** A browser would lay out and paint every row of a long form at each key. A phone does not, and ignores this. */
export function skippedOffScreen(usualHeight: number): ViewStyle {
  return { contentVisibility: 'auto', containIntrinsicSize: `auto ${usualHeight}px` } as ViewStyle;
}
