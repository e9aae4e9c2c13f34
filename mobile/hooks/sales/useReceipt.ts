import type { Sale } from '@butcher/domain';
import { printDocument, shareDocument } from '@/services/device/documents';
import type { PrintableDocument } from '@/utils/html';
import { receiptDocument, type PaperWidth } from '@/utils/receipt';
import { useRow } from '../core/useBooks';
import { useDraft } from '../core/useDraft';
import { useSave } from '../core/useSave';
import { usePersonName, useShop } from '../core/useShop';
import { saleTitle, useNamedLines } from './useSaleWording';

interface Receipt {
  paperMm: PaperWidth;
  choosePaper(paperMm: PaperWidth): void;
  print(): void;
  share(): void;
  error: string | null;
}

/** Made from what is on the phone, so it needs no connection. The paper width is remembered. */
export function useReceipt(sale: Sale): Receipt {
  const { business, formats } = useShop();
  const seller = usePersonName()(sale.createdBy);
  const lines = useNamedLines(sale);
  const branch = useRow('branches', sale.branchId)?.name;
  const customer = useRow('customers', sale.customerId)?.name;
  const [chosenMm, choosePaper] = useDraft<PaperWidth>('receiptPaperMm');
  const paperMm = chosenMm ?? 80;
  const { run, error } = useSave();

  const send = (to: (document: PrintableDocument) => Promise<void>) => () =>
    void run(() =>
      to(
        receiptDocument(
          { sale, lines, title: saleTitle(sale), shop: business.name, branch, seller, customer },
          formats,
          paperMm,
        ),
      ),
    );
  return { paperMm, choosePaper, print: send(printDocument), share: send(shareDocument), error };
}
