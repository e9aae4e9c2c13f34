import type { Write } from '@butcher/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNewId } from '@/hooks/core/useSave';
import { saveCommand } from '@/services/core/openBooks';
import { ReasonDialog } from './ReasonDialog';

interface ReverseDialogProps {
  /** A purchase, supplier payment, repayment, expense or drawer movement. */
  refId: string;
  lookedUp?: Write[];
  /** Names the record, where the screen behind shows several. */
  subject?: string;
  onClose(): void;
}

export function ReverseDialog({ refId, lookedUp, subject, onClose }: ReverseDialogProps): ReactElement {
  const { t } = useTranslation();
  const id = useNewId();
  return (
    <ReasonDialog
      title={t('reversal.reverse')}
      message={[subject, t('reversal.explanation')].filter(Boolean).join('\n')}
      save={(reason) => saveCommand('entry.reverse', { id, refId, reason }, lookedUp)}
      onClose={onClose}
    />
  );
}
