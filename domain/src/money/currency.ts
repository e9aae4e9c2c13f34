import currencyCodes from 'currency-codes';

export function isCurrency(code: string): boolean {
  return currencyCodes.code(code) !== undefined;
}

/** From ISO 4217. `Intl` disagrees with it for some currencies, such as IQD and LBP. */
export function currencyDecimals(code: string): number {
  return currencyCodes.code(code)?.digits ?? 2;
}
