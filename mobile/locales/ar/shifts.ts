export const shifts = {
  noneOpen: 'افتح وردية لتبدأ',
  openIntro: 'كل فاتورة تتبع وردية. عُدّ النقد الموجود في الدرج الآن.',
  float: 'رصيد الافتتاح',
  useLastCount: 'استخدام آخر عدّ: {{amount}}',
  open: 'فتح وردية',
};
