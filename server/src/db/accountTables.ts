/** Each kind of party, the table of its accounts' lines, and the column there that names the party. */
export const ACCOUNTS = [
  ['suppliers', 'supplierEntries', 'supplierId'],
  ['customers', 'customerEntries', 'customerId'],
] as const;
