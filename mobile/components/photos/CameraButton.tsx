import { lazy, Suspense, useState, type ReactElement } from 'react';
import type { PhotoCapture } from '@/hooks/photos/usePhotoCapture';
import { t } from '@/locales';
import { ActionButton } from '../buttons/ActionButton';

// The camera's code loads, and its permission is asked, only when the button is pressed.
const Viewfinder = lazy(async () => ({ default: (await import('./Viewfinder')).Viewfinder }));

export function CameraButton({ photo }: { photo: PhotoCapture }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ActionButton
        kind="secondary"
        grow={1}
        icon="camera-outline"
        label={t('photos.take')}
        disabled={photo.busy}
        onPress={() => setOpen(true)}
      />
      <Suspense>{open && <Viewfinder photo={photo} onClose={() => setOpen(false)} />}</Suspense>
    </>
  );
}
