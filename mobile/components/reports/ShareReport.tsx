import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '@/hooks/core/useSave';
import { useExport } from '@/hooks/reports/useExport';
import type { Picture } from '@/hooks/reports/usePicture';
import type { ChosenScope } from '@/hooks/reports/useReportScope';
import { shareDocument } from '@/services/device/documents';
import { reportDocument } from '@/utils/reportDocument';
import type { WordedReport } from '@/utils/reportWording';
import { ActionButton } from '../buttons/ActionButton';
import { Row } from '../layout/Row';
import { Notice } from '../ui/Notice';
import { ExportStatus } from './ExportStatus';

interface ShareReportProps {
  report: WordedReport;
  picture: Picture;
  chosen: ChosenScope;
}

export function ShareReport({ report, picture, chosen }: ShareReportProps): ReactElement {
  const { t } = useTranslation();
  const [image, pdf] = [useSave(), useSave()];
  const exporting = useExport(chosen.scope);
  // With large text, three buttons under each other would leave no room for the report.
  const look = { grow: 1, kind: 'secondary', icon: 'share-variant', fixedText: true } as const;
  return (
    <>
      <Notice message={image.error ?? pdf.error} />
      <ExportStatus exporting={exporting} period={chosen.period} />
      <Row>
        <ActionButton
          {...look}
          label={t('reports.shareImage')}
          busy={image.busy}
          onPress={() => image.run(() => picture.share(report.fileName))}
        />
        <ActionButton
          {...look}
          label={t('reports.sharePdf')}
          busy={pdf.busy}
          onPress={() => pdf.run(() => shareDocument(reportDocument(report)))}
        />
        <ActionButton
          {...look}
          label={t('reports.shareWorkbook')}
          busy={exporting.making !== null}
          onPress={() => exporting.share('workbook')}
        />
      </Row>
    </>
  );
}
