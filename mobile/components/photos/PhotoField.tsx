import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { usePhotoCapture } from '@/hooks/photos/usePhotoCapture';
import { t } from '@/locales';
import { chooseFromLibrary } from '@/services/device/pictures';
import { ActionButton } from '../buttons/ActionButton';
import type { Bound } from '../form/fields';
import { Labelled } from '../form/Labelled';
import { SideBySide } from '../layout/SideBySide';
import { StoredPhoto } from './StoredPhoto';
import { useCamera } from './useCamera';

/** An optional photo. The field holds its file id or null, and it is uploaded once a saved command names it. */
export function PhotoField<Typed extends FieldValues>({
  control,
  name,
  label,
}: Bound<Typed> & { label: string }): ReactElement {
  const { field } = useController({ control, name });
  const photo = usePhotoCapture(field.onChange);
  const camera = useCamera(photo);
  const source = { kind: 'secondary', grow: 1, disabled: photo.busy } as const;
  return (
    <Labelled label={label} error={photo.fault} hint={photo.busy ? t('photos.preparing') : undefined}>
      {field.value ? (
        <>
          <StoredPhoto fileId={field.value} />
          <ActionButton kind="quiet" icon="close" label={t('photos.remove')} onPress={() => field.onChange(null)} />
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
