export const parties = { phone: 'الهاتف', supplier: { add: 'إضافة مورد' }, customer: { add: 'إضافة عميل' } };
