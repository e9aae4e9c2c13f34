import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { usePhotoStore } from '@/stores/photoStore';
import type { Tone } from '@/styles/tokens';
import { useBooks } from '../core/useBooks';

interface SyncSummary {
  text: string;
  tone: Tone;
  icon: 'cloud-off-outline' | 'cloud-upload-outline' | 'cloud-alert';
}

/** What the banner says, or null when all is well. */
export function useSyncSummary(): SyncSummary | null {
  const { t } = useTranslation();
  const refusedPhotos = usePhotoStore(({ refused }) => refused.size);
  return useBooks(
    useShallow((books): SyncSummary | null => {
      if (!books) return null;
      const pending = books.pendingCount;
      const rejected = books.rejectedCount + refusedPhotos;
      if (books.damagedCount > 0) return { text: t('queue.damagedBanner'), tone: 'danger', icon: 'cloud-alert' };
      if (!books.reachable)
        return { text: t('banner.offline', { pending }), tone: 'warning', icon: 'cloud-off-outline' };
      if (books.storageFailing) return { text: t('queue.storageBanner'), tone: 'danger', icon: 'cloud-alert' };
      // One command on its way is the usual case, and a banner for it would shift the till under the cashier's thumb.
      if (pending > 1) return { text: t('banner.sending', { pending }), tone: 'info', icon: 'cloud-upload-outline' };
      return rejected > 0 ? { text: t('banner.rejected', { rejected }), tone: 'danger', icon: 'cloud-alert' } : null;
    }),
  );
}
