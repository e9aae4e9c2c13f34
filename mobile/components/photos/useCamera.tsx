import { lazy, Suspense, useState, type ReactNode } from 'react';
import type { PhotoCapture } from '@/hooks/photos/usePhotoCapture';

// The camera's code loads, and its permission is asked, only when it is opened.
const Viewfinder = lazy(async () => ({ default: (await import('./Viewfinder')).Viewfinder }));

export interface Camera {
  open(): void;
  /** Render it: it covers the screen while the camera is open. */
  viewfinder: ReactNode;
}

export function useCamera(photo: PhotoCapture): Camera {
  const [isOpen, setOpen] = useState(false);
  return {
    open: () => setOpen(true),
    viewfinder: <Suspense>{isOpen && <Viewfinder photo={photo} onClose={() => setOpen(false)} />}</Suspense>,
  };
}
