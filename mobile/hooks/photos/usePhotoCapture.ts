import { useRef, useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { holdPhoto } from '@/services/photos/userPhotos';

export interface PhotoCapture {
  fileId: string | null;
  busy: boolean;
  fault: string | undefined;
  /** Runs a picker or camera, which resolves to null when the user backs out. */
  capture(getUri: () => Promise<string | null>): Promise<void>;
  remove(): void;
  noteNoCamera(): void;
  /** A cheap phone takes seconds to shrink a picture. Saving waits for it, and is called off if it fails. */
  whenReady(save: () => Promise<void>): Promise<void>;
}

/** A form's optional photo. The field holds its file id or null, and it is uploaded once a saved command names it. */
export function usePhotoCapture<Typed extends FieldValues>(
  control: Control<Typed>,
  name: FieldPath<Typed>,
): PhotoCapture {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [busy, setBusy] = useState(false);
  const [fault, setFault] = useState<string>();
  const preparing = useRef<Promise<void> | null>(null);

  async function capture(getUri: () => Promise<string | null>): Promise<void> {
    setFault(undefined);
    try {
      const uri = await getUri();
      if (!uri) return;
      setBusy(true);
      preparing.current = holdPhoto(uri).then(field.onChange);
      await preparing.current;
    } catch {
      setFault(t('photos.unreadable'));
    } finally {
      preparing.current = null;
      setBusy(false);
    }
  }

  return {
    fileId: field.value,
    busy,
    fault,
    capture,
    remove: () => field.onChange(null),
    noteNoCamera: () => setFault(t('photos.noCamera')),
    whenReady: (save) => preparing.current?.then(save, () => undefined) ?? save(),
  };
}
