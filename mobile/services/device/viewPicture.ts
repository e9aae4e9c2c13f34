import type { RefObject } from 'react';
import type { View } from 'react-native';
import { shareFile } from './documents';

/** Shares all of a view as a PNG, also what is scrolled out of sight. The library loads on first use. */
export async function sharePicture(view: RefObject<View | null>, name: string): Promise<void> {
  const { captureRef } = await import('react-native-view-shot');
  // The default way of drawing on iOS fails for a view much taller than the screen.
  const uri = await captureRef(view, { format: 'png', result: 'tmpfile', useRenderInContext: true });
  await shareFile(uri, `${name}.png`, 'image/png');
}
