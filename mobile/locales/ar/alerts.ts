export const alerts = {
  empty: 'لا شيء يحتاج انتباهك. يظهر هنا تلقائيًا انخفاض التصافي وفروق النقد وغيرها.',
  nonePast: 'لا يوجد شيء بعد. ينتقل التنبيه إلى هنا بعد معالجته.',
  status: { open: 'مفتوح', reviewed: 'تمت مراجعته', dismissed: 'مستبعد' },
  severity: { high: 'خطورة عالية', low: 'خطورة منخفضة' },
  openRecord: 'عرض السجل',
  resolve: 'معالجة',
  markAs: 'الحالة',
  hints: { reviewed: 'اطّلعت عليه وتحققت منه.', dismissed: 'إنذار خاطئ، وستُعدّ مثل هذه الأيام معتادة. اذكر السبب.' },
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
      text: 'صُرف {{amountMinor}} من الدرج: {{reason}}',
      payback: 'ردّ موظف {{amountMinor}} من الدفعة المقدمة إلى {{reason}}.',
      deposit: 'ردّ موظف {{amountMinor}} من عربون إلى {{reason}} ({{method}}).',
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
    highExpenses: { title: 'مصروفات فوق المعتاد', text: 'بلغت المصروفات من درج {{person}} مبلغ {{amountMinor}}.' },
    repeatedVoids: {
      title: 'إلغاءات متكررة',
      text: 'في ورديات {{person}} بلغت الفواتير الملغاة أو المحوّلة من النقد {{amountMinor}}، وعددها {{recordCount}}.',
    },
    highDiscounts: { title: 'خصومات فوق المعتاد', text: 'بلغت الخصومات في ورديات {{person}} مبلغ {{amountMinor}}.' },
    emptiedBaskets: {
      title: 'سلال أُفرغت',
      text: 'في ورديات {{person}} أُفرغت بعد تسعيرها سلال بقيمة {{amountMinor}}، وعددها {{recordCount}}.',
    },
    removedLines: {
      title: 'بنود حُذفت',
      text: 'في ورديات {{person}} حُذفت بعد وزنها بنود بقيمة {{amountMinor}}، وعددها {{recordCount}}.',
    },
    strangersCredit: {
      title: 'آجل لزبائن جدد',
      text: 'لم يُسدَّد {{amountMinor}} من مبيعات {{person}} الآجلة لزبائن أضافهم الموظفون ولم تؤكدهم بعد.',
    },
    transferRepayments: {
      title: 'ديون سُدّدت بتحويل',
      text: 'في ورديات {{person}} سُجّل سداد بمبلغ {{amountMinor}} بتحويل، ولم تؤكد وصوله بعد.',
    },
    cashlessGap: {
      title: 'نقص في البطاقات أو التحويلات',
      text: 'في ورديات {{person}} نقص مجموع جهاز البطاقات والتحويلات عن المسجّل بمبلغ {{amountMinor}}، ولم تقابله زيادة في الدرج.',
    },
    cashlessShare: {
      title: 'قلّة الدفع النقدي',
      text: 'في ورديات {{person}} سُجّل {{amountMinor}} بالبطاقة أو التحويل، ولم يُدخَل مجموع للمطابقة.',
    },
    steadyShortage: {
      title: 'عجز متكرر',
      text: 'بلغ مجموع العجز في درج {{person}} مبلغ {{amountMinor}}، في ورديات عددها {{recordCount}} لم تتجاوز أيٌّ منها الحد. المقبول حتى {{limitMinor}}.',
    },
    personalWaste: {
      title: 'هالك فوق المعتاد',
      text: 'قيمة الهالك المسجّل باسم {{person}} بسعر البيع {{amountMinor}}.',
    },
    stockLoss: {
      title: 'نقص في الجرد',
      text: 'أظهر الجرد نقصًا قيمته بسعر البيع {{amountMinor}}. لم تُفتح منذ الجرد السابق إلا ورديات {{person}}.',
      anyone:
        'أظهر الجرد نقصًا قيمته بسعر البيع {{amountMinor}}. عمل في تلك المدة أكثر من شخص، والجرد عند كل تسليم يبيّن في أي وردية حدث.',
    },
    moneyMissing: {
      title: 'مبالغ لم تصل',
      text: 'علّمت مبلغ {{amountMinor}} بأنه لم يصل، من التحويلات والسحوبات المسجّلة باسم {{person}}.',
    },
    moneyUnconfirmed: {
      title: 'مبالغ لم تُؤكَّد',
      text: 'تحويلات وسحوبات بمبلغ {{amountMinor}} مسجّلة باسم {{person}} حان موعد وصولها ولم تُؤكَّد.',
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
  againstTakings: 'وهذا {{sharePct}} من مبيعات تلك الورديات، والمعتاد نحو {{usualPct}}، أي بزيادة {{stakeMinor}}.',
  againstBranch: 'وهذا {{sharePct}} من مبيعات الفرع، والمعتاد نحو {{usualPct}}، أي بزيادة {{stakeMinor}}.',
  otherProducts: 'أصناف أخرى مثله: {{products}}.',
  alike: 'هذا أكبر التنبيهات المماثلة، وعددها {{alerts}}.',
  earlier: 'سابقًا: {{words}}',
  openRecords: 'عرض السجلات',
  hideRecords: 'إخفاء السجلات',
  showMore: 'عرض المزيد ({{records}})',
  chooseSeveral: 'معالجة عدة تنبيهات',
  choose: 'تحديد',
  chooseAll: 'تحديد الكل',
  resolveChosen: 'معالجة ({{cards}})',
  resolveMany: 'معالجة التنبيهات ({{alerts}})',
  confirming: {
    title: 'بانتظار تأكيدك',
    cashWaiting: 'نقد بانتظار التأكيد',
    transfersWaiting: 'تحويلات بانتظار التأكيد',
    lists: { waiting: 'بالانتظار', answered: 'تم الرد' },
    empty: {
      waiting:
        'لا شيء بالانتظار. تظهر هنا التحويلات، والنقد الذي ينقله الموظفون إلى الخزنة أو البنك أو إليك أو إلى مورّد، وزبائن الآجل الجدد.',
      answered: 'لا يوجد شيء بعد. تظهر هنا آخر ردودك، ويمكنك التراجع عنها.',
    },
    kinds: {
      safe: 'نقد إلى الخزنة',
      bank: 'نقد إلى البنك',
      owner: 'نقد إلى المالك',
      supplier: 'نقد إلى مورّد',
      transfer: 'تحويل',
      newCustomer: 'زبون آجل جديد',
    },
    arrived: 'وصل',
    missing: 'لم يصل',
    notPaid: 'لم يُدفع',
    known: 'أعرفه',
    confirmed: 'مؤكَّد',
    bookTo: 'تسجيله لحساب {{name}}',
    chooseSupplier: 'اختيار المورّد',
    otherSupplier: 'مورّد آخر',
    seeAccount: 'عرض الحساب',
    takeBack: 'التراجع عن الرد',
  },
  putRight: 'أُغلق تلقائيًا بعد تصحيح الأرقام.',
  reopen: 'إعادة فتح',
  andMore: 'عدد الفواتير المماثلة: {{sales}}.',
};
