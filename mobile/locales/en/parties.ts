export const parties = { phone: 'Phone', supplier: { add: 'Add supplier' }, customer: { add: 'Add customer' } };
