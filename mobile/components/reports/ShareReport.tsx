import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useSave } from '@/hooks/core/useSave';
import { shareDocument } from '@/services/device/documents';
import { sharePicture } from '@/services/device/viewPicture';
import { reportDocument } from '@/utils/reportDocument';
import type { WordedReport } from '@/utils/reportWording';
import { ActionButton } from '../buttons/ActionButton';
import { SideBySide } from '../layout/SideBySide';
import { Notice } from '../ui/Notice';

export function ShareReport({ report, sheet }: { report: WordedReport; sheet: RefObject<View | null> }): ReactElement {
  const { t } = useTranslation();
  const [image, pdf] = [useSave(), useSave()];
  return (
    <>
      <Notice message={image.error ?? pdf.error} />
      <SideBySide>
        <ActionButton
          grow={1}
          kind="secondary"
          icon="image-outline"
          label={t('reports.shareImage')}
          busy={image.busy}
          onPress={() => image.run(() => sharePicture(sheet, report.fileName))}
        />
        <ActionButton
          grow={1}
          kind="secondary"
          icon="file-document-outline"
          label={t('reports.sharePdf')}
          busy={pdf.busy}
          onPress={() => pdf.run(() => shareDocument(reportDocument(report)))}
        />
      </SideBySide>
    </>
  );
}
