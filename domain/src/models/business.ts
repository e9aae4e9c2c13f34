import type { Amendment } from './common';

export interface Business {
  id: string;
  name: string;
  currency: string;
  timeZone: string;
  ownerId: string;
  createdAt: string;
  deletionRequestedAt: string | null;
  amendments: Amendment<'name' | 'timeZone', string>[];
}

export interface Branch {
  id: string;
  name: string;
  /** For its receipts. */
  address: string | null;
  phone: string | null;
  archived: boolean;
}
