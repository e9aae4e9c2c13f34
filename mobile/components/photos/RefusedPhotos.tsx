import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { discardPhoto, sendPhotoAgain } from '@/services/photos/userPhotos';
import { usePhotoStore } from '@/stores/photoStore';
import { ActionButton } from '../buttons/ActionButton';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { Section } from '../layout/Section';
import { SideBySide } from '../layout/SideBySide';
import { StoredPhoto } from './StoredPhoto';

/** The photos that the server will not take, each with the choice to try again or let it go. */
export function RefusedPhotos(): ReactElement {
  const { t } = useTranslation();
  const refused = usePhotoStore((photos) => photos.refused);
  const [discarding, setDiscarding] = useState<string | null>(null);
  return (
    <>
      {[...refused.keys()].map((id) => (
        <Section card key={id} title={t('photos.photo')}>
          <StoredPhoto fileId={id} />
          <SideBySide>
            <ActionButton grow={1} kind="danger" label={t('queue.discard')} onPress={() => setDiscarding(id)} />
            <ActionButton grow={1} kind="secondary" label={t('queue.retry')} onPress={() => sendPhotoAgain(id)} />
          </SideBySide>
        </Section>
      ))}
      {discarding && (
        <ConfirmDialog
          danger
          icon="image-off-outline"
          message={t('photos.discardQuestion')}
          confirmLabel={t('queue.discard')}
          onConfirm={() => discardPhoto(discarding)}
          onClose={() => setDiscarding(null)}
        />
      )}
    </>
  );
}
