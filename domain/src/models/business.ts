export interface Business {
  id: string;
  name: string;
  currency: string;
  timeZone: string;
  ownerId: string;
  createdAt: string;
  deletionRequestedAt: string | null;
}

export interface Branch {
  id: string;
  name: string;
  archived: boolean;
}
