import type { RefObject } from 'react';
import type { View } from 'react-native';
import { shareFile } from './documents';

/** view-shot's web build redraws text word by word, which turns brackets round where Arabic and Latin meet. */
export async function sharePicture(view: RefObject<View | null>, name: string): Promise<void> {
  const { toPng } = await import('html-to-image');
  const picture = await toPng(view.current as unknown as HTMLElement, { pixelRatio: 2, style: { margin: '0' } });
  await shareFile(picture, `${name}.png`, 'image/png');
}
