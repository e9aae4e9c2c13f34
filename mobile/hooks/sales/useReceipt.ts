import type { Sale } from '@butcher/domain';
import { useTranslation } from 'react-i18next';
import { syncWithin } from '@/services/core/openBooks';
import { printDocument, shareDocument } from '@/services/device/documents';
import { useBooksStore } from '@/stores/booksStore';
import { leftToRight } from '@/utils/format';
import type { PrintableDocument } from '@/utils/html';
import { saleSlip, type ReceiptWords } from '@/utils/receipt';
import { slipDocument, type PaperWidth, type Slip } from '@/utils/slip';
import { useDraft } from '../core/useDraft';
import { useSave } from '../core/useSave';
import { usePersonName, useShop } from '../core/useShop';

/** The number follows a sale by one more round trip. Past this, the slip goes by its code. */
const NUMBER_WAIT_MS = 4000;

/** What to print, given the words. `customerId` is whose it is, and `branchId` where it was made if not here. */
export interface SlipSource {
  customerId: string | null;
  branchId?: string;
  make(words: ReceiptWords): Slip | Promise<Slip>;
}

export function slipOfSale(sale: Sale): SlipSource {
  async function make(words: ReceiptWords): Promise<Slip> {
    if (sale.number === 0 && useBooksStore.getState().books?.reachable) await syncWithin(NUMBER_WAIT_MS);
    return saleSlip(useBooksStore.getState().books?.tables.sales.rows.get(sale.id) ?? sale, words);
  }
  return { customerId: sale.customerId, branchId: sale.branchId, make };
}

interface Receipt {
  paperMm: PaperWidth;
  choosePaper(paperMm: PaperWidth): void;
  print(): void;
  share(): void;
  error: string | null;
}

/** Made from what is on the phone, so it needs no connection. The paper width is remembered. */
export function useReceipt({ customerId, branchId, make }: SlipSource): Receipt {
  const { t } = useTranslation();
  const { business, settings, formats, branch: here } = useShop();
  const personName = usePersonName();
  const [chosenMm, choosePaper] = useDraft<PaperWidth>('receiptPaperMm');
  const paperMm = chosenMm ?? 80;
  const { run, error } = useSave();

  async function document(): Promise<PrintableDocument> {
    const tables = useBooksStore.getState().books?.tables;
    const { name, address, phone } = tables?.branches.rows.get(branchId ?? '') ?? here;
    const taxed = settings.vatPct !== null;
    const taxNumber = taxed && settings.taxNumber && `${t('tax.number')} ${leftToRight(settings.taxNumber)}`;
    const details = [name, address, phone && leftToRight(phone), taxNumber].flatMap((detail) => detail || []);
    const productOf: ReceiptWords['productOf'] = (id) =>
      tables?.products.rows.get(id) ?? { name: t('sales.unknownProduct'), unit: 'kg' };
    const slip = await make({
      formats,
      personName,
      productOf,
      taxed,
      customer: tables?.customers.rows.get(customerId ?? ''),
    });
    return slipDocument({ name: business.name, details }, slip, paperMm);
  }
  const send = (to: (document: PrintableDocument) => Promise<void>) => () => void run(() => document().then(to));
  return { paperMm, choosePaper, print: send(printDocument), share: send(shareDocument), error };
}
