import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { sharePicture } from '@/services/device/viewPicture';

export interface Picture {
  view: RefObject<View | null>;
  /** Set while the view must be drawn as it is to be pictured. It calls this once it has been laid out. */
  onPosed: (() => void) | null;
  share(name: string): Promise<void>;
}

export function usePicture(): Picture {
  const view = useRef<View>(null);
  const [onPosed, setOnPosed] = useState<Picture['onPosed']>(null);
  async function share(name: string): Promise<void> {
    await new Promise<void>((resolve) => setOnPosed(() => resolve));
    await sharePicture(view, name).finally(() => setOnPosed(null));
  }
  return { view, onPosed, share };
}
