import { launchCameraAsync } from 'expo-image-picker';
import type { ReactElement } from 'react';
import type { PhotoCapture } from '@/hooks/photos/usePhotoCapture';
import { t } from '@/locales';
import { ActionButton } from '../buttons/ActionButton';

/** A phone's browser opens its own camera app for this, and asks for the permission itself. */
export function CameraButton({ photo }: { photo: PhotoCapture }): ReactElement {
  return (
    <ActionButton
      kind="secondary"
      grow={1}
      icon="camera-outline"
      label={t('photos.take')}
      disabled={photo.busy}
      onPress={() => photo.capture(async () => (await launchCameraAsync()).assets?.[0]?.uri ?? null)}
    />
  );
}
