import type { SlaughterBatch } from '@butcher/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoCapture } from '@/hooks/photos/usePhotoCapture';
import { useBatchForm } from '@/hooks/slaughter/useBatchForm';
import { DraftScreen } from '../form/DraftScreen';
import { TextField } from '../form/fields';
import { BelowTheFold } from '../layout/BelowTheFold';
import { PhotoField } from '../photos/PhotoField';
import { announceSaved, Notice } from '../ui/Notice';
import { AnimalFields } from './AnimalFields';
import { CutEditor } from './CutEditor';
import { DayAndBranch } from './DayAndBranch';
import { LiveBatchProvider, LiveOutcome, LiveStatus, WeightFault } from './LiveBatch';
import { LiveMargin } from './Margins';

/** A new batch, or the one that takes the place of `replacing`. */
export function BatchEntry({ replacing, lotId }: { replacing?: SlaughterBatch; lotId?: string }): ReactElement {
  const { t } = useTranslation();
  // The books show it as voided from the moment of saving, which must not change the form under a refusal.
  const [replaced] = useState(replacing);
  const correcting = replaced?.status === 'completed';
  const form = useBatchForm(replaced, lotId, (id) => {
    announceSaved();
    // The page underneath is the replaced batch's, and gives way too.
    if (replaced) router.dismissTo(`/batches/${id}`);
    else router.replace(`/batches/${id}`);
  });
  const { control } = form;
  const photo = usePhotoCapture(control, 'photoFileId');

  return (
    <LiveBatchProvider form={form} replaced={replaced}>
      <DraftScreen
        title={t(correcting ? 'batches.correct' : replaced ? 'batches.reenter' : 'batches.add')}
        form={{ ...form, submit: () => photo.whenReady(form.submit) }}
        status={<LiveStatus control={control} />}
      >
        <Notice tone="info" message={replaced && t(correcting ? 'batches.correctHint' : 'batches.reenterHint')} />
        {correcting && <TextField control={control} name="voidReason" label={t('batches.correctReason')} required />}
        <DayAndBranch control={control} movable={!!replaced} />
        <AnimalFields form={form} correcting={!!replaced} />
        <BelowTheFold>
          <CutEditor form={form} list="cuts" sibling="byProducts" weighPieces Note={LiveMargin}>
            <WeightFault code="CUTS_EXCEED_CARCASS" />
          </CutEditor>
          <CutEditor form={form} list="byProducts" sibling="cuts" weighPieces Note={LiveMargin}>
            <WeightFault code="BY_PRODUCTS_EXCEED_LIVE" />
          </CutEditor>
          <LiveOutcome />
          <PhotoField photo={photo} label={t('photos.photo')} />
          <TextField control={control} name="notes" label={t('batches.notes')} multiline />
        </BelowTheFold>
      </DraftScreen>
    </LiveBatchProvider>
  );
}
