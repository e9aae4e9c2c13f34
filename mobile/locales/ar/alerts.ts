export const alerts = {
  empty: 'لا شيء يحتاج انتباهك. يظهر هنا تلقائيًا انخفاض التصافي وفروق النقد وغيرها.',
  nonePast: 'لا يوجد شيء بعد. ينتقل التنبيه إلى هنا بعد معالجته.',
  status: { open: 'مفتوح', reviewed: 'تمت مراجعته', dismissed: 'مستبعد' },
  severity: { high: 'خطورة عالية', low: 'خطورة منخفضة' },
  openRecord: 'عرض السجل',
  resolve: 'معالجة',
  markAs: 'الحالة',
  hints: { reviewed: 'اطّلعت عليه وتحققت منه.', dismissed: 'إنذار خاطئ. اذكر السبب.' },
  notRestocked: 'لم تعد كل البضاعة إلى المخزون.',
  otherMethod: 'لم يُردّ المبلغ بالطريقة التي دُفع بها.',
  rules: {
    lowYield: {
      title: 'نسبة تصافي منخفضة',
      text: '{{animalType}}: وزن الذبيحة {{yieldPct}} من الوزن القائم، والحد الأدنى {{limitPct}}.',
    },
    lowCutYield: {
      title: 'نسبة تقطيع منخفضة',
      text: '{{animalType}}: وزن القطعيات {{yieldPct}} من وزن الذبيحة، والحد الأدنى {{limitPct}}.',
    },
    cashVariance: {
      title: 'فرق النقد',
      short: 'في الدرج عجز قدره {{gapMinor}} عند الإغلاق، والحد المسموح {{limitMinor}}.',
      over: 'في الدرج زيادة قدرها {{gapMinor}} عند الإغلاق، والحد المسموح {{limitMinor}}.',
    },
    manyVoids: {
      title: 'إلغاءات كثيرة',
      text: 'بلغ عدد الفواتير الملغاة في وردية واحدة {{voidCount}}، والحد المسموح {{limit}}.',
      withChanges:
        'بلغ عدد الإلغاءات وتغييرات الدفع من النقد في وردية واحدة {{voidCount}}، منها تغييرات: {{cashChangeCount}}. الحد المسموح {{limit}}.',
    },
    belowCost: {
      title: 'بيع بأقل من التكلفة',
      text: 'بيع {{product}} بسعر {{unitPriceMinor}}، وتكلفته {{unitCostMinor}}.',
    },
    negativeStock: {
      title: 'مخزون تحت الصفر',
      text: 'خرج من {{product}} أكثر من المسجّل، فأصبح الرصيد {{leftQty}}.',
    },
    highWaste: {
      title: 'هالك مرتفع',
      text: 'بلغ الهالك في 7 أيام {{wastedG}} من وارد قدره {{receivedG}}، والحد المسموح {{limitPct}}.',
      nothingIn: 'بلغ الهالك في 7 أيام {{wastedG}} دون أي وارد، والحد المسموح {{limitPct}} من الوارد.',
    },
    outsideShift: {
      title: 'خارج الوردية',
      sale: 'وصلت فاتورة بمبلغ {{amountMinor}} وورديتها غير مفتوحة.',
      return: 'وصل مرتجع بمبلغ {{amountMinor}} وورديته غير مفتوحة.',
      expense: 'وصل مصروف بمبلغ {{amountMinor}} وورديته غير مفتوحة.',
      repayment: 'وصل سداد بمبلغ {{amountMinor}} وورديته غير مفتوحة.',
      drawerMove: 'وصل إيداع أو سحب بمبلغ {{amountMinor}} وورديته غير مفتوحة.',
      lateVoid: 'أُلغيت فاتورة بمبلغ {{amountMinor}} بعد إغلاق ورديتها.',
      uncounted: 'أُغلقت دون عدّ وردية نقدها المتوقع {{amountMinor}}، لأن وردية ثانية فُتحت من هاتف آخر.',
      payback: 'رُدّت دفعة مقدمة بمبلغ {{amountMinor}} وورديتها غير مفتوحة.',
      lateRetender: 'غُيّرت طريقة دفع فاتورة بمبلغ {{amountMinor}} بعد إغلاق ورديتها.',
      deposit: 'وصل عربون بقيمة {{amountMinor}} وورديته غير مفتوحة.',
    },
    staleTerms: {
      title: 'بيع بشروط سابقة',
      product: 'بيع {{product}} دون اتصال بعد إيقاف بيعه.',
      price: 'بيع {{product}} دون اتصال بسعره السابق {{listPriceMinor}}، وكان السعر قد أصبح {{priceMinor}}.',
      discount: 'بيع {{product}} دون اتصال بسعر {{unitPriceMinor}}، بخصم أكبر من الحد الجديد {{limitPct}}.',
      cashStep: 'قُرّبت فاتورة دون اتصال بمقدار {{roundingMinor}} وفق تقريب نقدي سابق.',
    },
    cashierReturn: { title: 'مرتجع لدى كاشير', text: 'ردّ كاشير مبلغ {{refundMinor}} ({{method}}).' },
    cashierPayOut: {
      title: 'سحب من الدرج',
      text: 'سحب كاشير {{amountMinor}} من الدرج: {{reason}}',
      payback: 'ردّ كاشير {{amountMinor}} من الدفعة المقدمة إلى {{reason}}.',
    },
    oddRefund: {
      title: 'مبلغ مردود يخالف الدفاتر',
      text: 'رُدّ مبلغ {{paidOutMinor}} دون اتصال، والمستحق بحسب الدفاتر {{dueMinor}}.',
    },
    wrongClock: {
      title: 'ساعة أحد الهواتف غير صحيحة',
      beforeJoining: 'وصلت عمليات دون اتصال بتاريخ {{stampedAt}}، أي قبل انضمام هذا الكاشير، فسُجّلت بوقت وصولها.',
      beforeLastSync:
        'وصلت عمليات دون اتصال بتاريخ {{stampedAt}} مع أن الهاتف تزامن بعده. سُجّلت بذلك التاريخ، فتأكد من صحته.',
    },
    floatMismatch: {
      title: 'فرق في تسليم الدرج',
      text: 'ترك {{fromPerson}} في الدرج {{leftMinor}}، وبدأ {{person}} بمبلغ {{floatMinor}}.',
    },
    overCreditLimit: {
      title: 'تجاوز حدّ الدين',
      text: 'بيع بدون اتصال رفع دين العميل إلى {{owedMinor}}، وحدّه {{limitMinor}}.',
    },
    depositUsedTwice: {
      title: 'تسوية طلبية مرتين',
      text: 'استخدم هاتف غير متصل {{amountMinor}} من عربون لم يعد موجودًا، فصار دينًا على العميل.',
      noDeposit: 'استُلمت هذه الطلبية على هاتفين. تأكد هل خرجت البضاعة مرتين.',
    },
    lowCutShare: {
      title: 'نقص في قطعية فاخرة',
      text: '{{animalType}}: كانت نسبة {{product}} {{sharePct}} من الذبيحة، والمعتاد هنا {{usualPct}}. الفرق نحو {{missingG}} بقيمة {{amountMinor}}.',
    },
    stockShortage: {
      title: 'عجز في المخزون',
      text: 'وجد الجرد {{countedQty}} من {{product}}، وفي الدفاتر {{bookQty}}. تكلفة العجز {{amountMinor}}.',
      several:
        'أصناف عجزها فوق {{limitPct}}: {{productCount}}، وتكلفتها {{amountMinor}}. أكبرها {{product}}: وُجد {{countedQty}} وفي الدفاتر {{bookQty}}.',
    },
    closedPeriodChanged: {
      title: 'تغيّر في دفاتر مقفلة',
      text: 'غيّرت سجلات متأخرة الدفاتر حتى {{throughDay}}: الإيراد بمقدار {{revenueMinor}} والنتيجة بمقدار {{resultMinor}}.',
    },
  },
  putRight: 'أُغلق تلقائيًا بعد تصحيح الأرقام.',
  reopen: 'إعادة فتح',
  andMore: 'عدد الفواتير المماثلة: {{sales}}.',
};
