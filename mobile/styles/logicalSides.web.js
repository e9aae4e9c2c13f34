import { preprocess as original } from 'react-native-web/dist/exports/StyleSheet/preprocess';

const LOGICAL = {
  left: 'start',
  right: 'end',
  marginLeft: 'marginStart',
  marginRight: 'marginEnd',
  paddingLeft: 'paddingStart',
  paddingRight: 'paddingEnd',
  borderLeftWidth: 'borderStartWidth',
  borderRightWidth: 'borderEndWidth',
  borderLeftColor: 'borderStartColor',
  borderRightColor: 'borderEndColor',
  borderTopLeftRadius: 'borderTopStartRadius',
  borderTopRightRadius: 'borderTopEndRadius',
  borderBottomLeftRadius: 'borderBottomStartRadius',
  borderBottomRightRadius: 'borderBottomEndRadius',
};

/** Stands in for react-native-web's own (see metro.config.cjs), so that styles mirror as they do on a phone. */
export function preprocess(style, options) {
  const logical = {};
  for (const name in style)
    logical[LOGICAL[name] ?? name] = name === 'textAlign' ? (LOGICAL[style[name]] ?? style[name]) : style[name];
  return original(logical, options);
}
