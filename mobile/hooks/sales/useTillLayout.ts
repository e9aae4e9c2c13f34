import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/styles/tokens';
import { useIsSideways } from '../core/useIsSideways';

/** The header and the tab bar. */
const FRAME_HEIGHT = 113;
const PANEL_WIDTH = { wide: 380, sideways: 300 };
const TILE_WIDTH = { phone: 112, wide: 140 };
/** The tiles that stay in view however long the basket, if the screen has the room. */
const LEAST_TILES_HEIGHT = 3 * 72;

export interface TillLayout {
  /** Where the keypad goes: under the tiles, beside them with the basket, or beside them alone. */
  keypad: 'below' | 'beside' | 'apart';
  panelWidth: number;
  columns: number;
  /** Smaller tiles and narrower gaps, for a short screen. */
  compact: boolean;
  keyHeight: number;
  /** How many of the basket's lines show, given whether the keypad and a message do. */
  lineRows(keypadShown: boolean, advised: boolean): number;
}

export function useTillLayout(): TillLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const sideways = useIsSideways();
  const room = height - top - bottom - FRAME_HEIGHT;
  const keypad = sideways ? 'apart' : width >= size.page ? 'beside' : 'below';
  const panelWidth = keypad === 'below' ? 0 : PANEL_WIDTH[sideways ? 'sideways' : 'wide'];
  const tilesAcross = (width - panelWidth) / TILE_WIDTH[keypad === 'beside' ? 'wide' : 'phone'];
  const keyHeight = keypad === 'beside' ? size.target + space.lg : room >= 700 ? size.target + space.xs : size.target;
  return {
    keypad,
    panelWidth,
    columns: Math.max(2, Math.floor(tilesAcross / Math.max(1, fontScale))),
    compact: room < 620,
    keyHeight,
    lineRows(keypadShown, advised) {
      if (keypad === 'beside') return Infinity;
      const keyRows = keypadShown && keypad === 'below' ? 5 : 1;
      const taken =
        size.target * (advised ? 2.25 : 1) + keyRows * (keyHeight + space.xs) + space.md + LEAST_TILES_HEIGHT;
      return Math.min(Math.max(Math.floor((room - taken) / size.target), 1), 3);
    },
  };
}
