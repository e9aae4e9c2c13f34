import { z } from 'zod';
import type { Product } from '../models';
import { westernDigits } from '../money/typedNumber';
import { isOnSale } from './productKinds';

/** As a scanner or a person gives it: without spaces, in Western digits and capitals. */
function plainCode(typed: string): string {
  return westernDigits(typed)
    .replace(/[\s\p{Cf}-]/gu, '')
    .toUpperCase();
}

export const barcodeSchema = z
  .string()
  .transform(plainCode)
  .pipe(z.string().regex(/^[A-Z\d./+$%]{3,48}$/, 'A barcode has 3 to 48 digits and letters'));

/** Scanners differ on whether a UPC-A starts with the 0 that makes it an EAN-13. */
export const barcodeKey = (code: string): string => plainCode(code).replace(/^0+(?=\d{12}$)/, '');

export function productWithBarcode(products: Product[], code: string): Product | undefined {
  const key = barcodeKey(code);
  return products.find((product) => product.barcode && isOnSale(product) && barcodeKey(product.barcode) === key);
}
