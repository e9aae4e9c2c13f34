import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoCapture } from '@/hooks/photos/usePhotoCapture';
import { chooseFromLibrary } from '@/services/device/pictures';
import { ActionButton } from '../buttons/ActionButton';
import { Labelled } from '../form/Labelled';
import { SideBySide } from '../layout/SideBySide';
import { StoredPhoto } from './StoredPhoto';
import { useCamera } from './useCamera';

export function PhotoField({ photo, label }: { photo: PhotoCapture; label: string }): ReactElement {
  const { t } = useTranslation();
  const camera = useCamera(photo);
  const source = { kind: 'secondary', grow: 1, disabled: photo.busy } as const;
  return (
    <Labelled label={label} error={photo.fault} hint={photo.busy ? t('photos.preparing') : undefined}>
      {photo.fileId ? (
        <>
          <StoredPhoto fileId={photo.fileId} />
          <ActionButton kind="quiet" icon="close" label={t('photos.remove')} onPress={photo.remove} />
        </>
      ) : (
        <SideBySide>
          <ActionButton {...source} icon="camera-outline" label={t('photos.take')} onPress={camera.open} />
          <ActionButton
            {...source}
            icon="image-outline"
            label={t('photos.choose')}
            onPress={() => photo.capture(chooseFromLibrary)}
          />
        </SideBySide>
      )}
      {camera.viewfinder}
    </Labelled>
  );
}
