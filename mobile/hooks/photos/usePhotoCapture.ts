import { useState } from 'react';
import { t } from '@/locales';
import { holdPhoto } from '@/services/photos/userPhotos';

export interface PhotoCapture {
  busy: boolean;
  fault: string | undefined;
  /** Runs a picker or camera, which resolves to null when the user backs out. */
  capture(getUri: () => Promise<string | null>): Promise<void>;
  noteNoCamera(): void;
}

export function usePhotoCapture(onHeld: (fileId: string) => void): PhotoCapture {
  const [busy, setBusy] = useState(false);
  const [fault, setFault] = useState<string>();

  async function capture(getUri: () => Promise<string | null>): Promise<void> {
    setFault(undefined);
    try {
      const uri = await getUri();
      if (!uri) return;
      setBusy(true);
      onHeld(await holdPhoto(uri));
    } catch {
      setFault(t('photos.unreadable'));
    } finally {
      setBusy(false);
    }
  }

  return { busy, fault, capture, noteNoCamera: () => setFault(t('photos.noCamera')) };
}
