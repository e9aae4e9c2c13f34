import { IMPORT_LIMITS, sumBy } from '@butcher/domain';
import { productPayload, salePayload, testId } from '@butcher/domain/testing';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { findRows } from '../db/bookRows';
import { importForm } from '../testing/importForm';
import { TestServer } from '../testing/testServer';
import { workbookOf } from '../testing/workbook';

let server;
beforeAll(async () => {
  server = await TestServer.start();
});
afterAll(() => server.stop());

async function openShop(currency = 'SAR') {
  // Past the window in which one network address gets only so many sign-in codes.
  server.time += 16 * 60_000;
  const { owner, branchId, businessId } = await server.openShop({ currency });
  const send =
    (url) =>
    async (file, kind = 'products', choices = {}) =>
      (await owner.post(url, importForm(file, { kind, branchId, ...choices }))).body;
  const rows = (collection) => findRows(server.context.database.queries, businessId, collection);
  return { owner, branchId, rows, preview: send('/imports/preview'), confirm: send('/imports') };
}

const faultsOf = ({ problems }) => problems.map(({ row, field, code }) => `${row} ${field} ${code}`);

const LOYVERSE = `Handle,SKU,Name,Category,Sold by weight,Option 1 name,Option 1 value,Cost,Barcode,SKU of included item,Track stock,Price [Harbour],In stock [Harbour],Price [Main Street],In stock [Main Street],Low stock [Main Street]
leg,1,Lamb leg,Lamb,Y,,,30.00,,,Y,41.00,2.000,40.00,12.500,1.000
kofta,2,Kofta,Grill,N,Size,Small,2.00,012000801655,,Y,5.00,,5.00,1.000,
kofta,3,,,,,Large,0.00,0012000801655,,Y,9.00,,8.00,-4.000,
,,,,,,,,,1,,,,,,
cutting,4,Cutting,,N,,,0.00,,,N,10.00,,10.00,,
misc,5,Misc,,N,,,0.00,,,N,variable,,variable,,
leg-2,6,LAMB LEG,,Y,,,0.00,,,Y,1.00,,1.00,,`;

describe('reading', () => {
  let shop;
  beforeAll(async () => {
    shop = await openShop();
  });

  test("a Loyverse export gives its variants, and the prices and stock of the branch's store", async () => {
    const preview = await shop.preview(LOYVERSE);
    expect(preview.rows).toMatchObject([
      {
        row: 2,
        name: 'Lamb leg',
        unit: 'kg',
        priceMinor: 4000,
        category: 'lamb',
        openingQty: 12_500,
        costMinor: 3000,
        lowStockQty: 1000,
      },
      { name: 'Kofta Small', unit: 'piece', openingQty: 1, barcode: '012000801655' },
      {
        name: 'Kofta Large',
        unit: 'piece',
        priceMinor: 800,
        category: 'Grill',
        notes: ['negativeStock', 'barcodeLeftOut'],
      },
      { name: 'Cutting', stocked: false },
    ]);
    expect(faultsOf(preview)).toEqual(['5 name component', '7 price variablePrice', '8 name repeated']);
    expect((await shop.preview(LOYVERSE, 'products', { store: 'Harbour' })).rows[0]).toMatchObject({
      priceMinor: 4100,
      openingQty: 2000,
    });
    expect(await shop.rows('products')).toEqual([]);
  });

  test.each([
    ['tabs', 'PRICE (SAR)\tItem\tUNIT\n82.50 SAR\tلحم\tKg\n1,200\tرأس\tpcs', [2, 3]],
    [
      'a title, semicolons and decimal commas',
      '\uFEFFPrices, March\r\n\r\nName;Price\r\nلحم;82,5\r\n\r\nرأس;1.200,00 / each',
      [4, 6],
    ],
    ['Arabic', 'قائمة الأسعار\nالصنف,الوحدة,السعر بالريال\nلحم,كيلو,٨٢٫٥٠ ر.س\nرأس,حبة,١٬٢٠٠', [3, 4]],
  ])('a list with %s', async (_, file, [first, second]) => {
    expect(await shop.preview(file)).toMatchObject({
      rows: [
        { row: first, name: 'لحم', unit: 'kg', priceMinor: 8250 },
        { row: second, name: 'رأس', unit: 'piece', priceMinor: 120_000 },
      ],
      problems: [],
    });
  });

  test('each row that cannot be read is named, with its cause', async () => {
    const lines = [
      'A,5 USD,kg',
      'B,-3,kg',
      'C,1.255 ,box?x',
      'D,,kg',
      '??? ???,4,kg',
      'Ù„Ø­Ù…,4,kg',
      'E,4,',
      'F,kg,82,50',
      'G,4/kg,piece',
      'H,40-45,kg',
      'Total,9,',
    ];
    expect(faultsOf(await shop.preview(['Name,Price,Unit', 'Good,1.50,kg', ...lines].join('\n')))).toEqual([
      '3 price notANumber',
      '4 price negative',
      '5 price tooManyDecimals',
      '6 price empty',
      '7 name garbled',
      '8 name garbled',
      '9 unit empty',
      '10 name extraCells',
      '11 price otherUnit',
      '12 price notANumber',
      '13 name notAnEntry',
    ]);
  });

  test('unknown headings wait for the owner to pick the columns', async () => {
    const file = 'Liste\nPrix;Nom;Au poids\n7,5;Gigot;Y';
    expect(faultsOf(await shop.preview(file))).toEqual(['3 name noColumn']);
    expect(await shop.preview(file, 'products', { columns: { name: 1, price: 0, byWeight: 2 } })).toMatchObject({
      rows: [{ row: 3, name: 'Gigot', unit: 'kg', priceMinor: 750 }],
      problems: [],
    });
  });

  test('a workbook is read from the sheet named for what is imported', async () => {
    const headings = ['Name', 'Phone', 'Balance'];
    const file = await workbookOf({
      Customers: [headings, ['Sami', '0501234567', 0.1 + 0.2]],
      Suppliers: [['Suppliers'], [], headings, ['=Hill Farm', '٠٥٥١٢٣٤٥٦٧', '(1,250.50)']],
    });
    expect((await shop.preview(file, 'customers')).rows).toMatchObject([
      { name: 'Sami', phone: '0501234567', openingBalanceMinor: 30 },
    ]);
    expect((await shop.preview(file, 'suppliers')).rows).toMatchObject([
      { row: 4, name: '=Hill Farm', phone: '0551234567', openingBalanceMinor: -125_050 },
    ]);
  });

  async function workbookWith(edit) {
    const parts = unzipSync(await workbookOf({ List: [['Name', 'Price']] }));
    const path = 'xl/worksheets/sheet1.xml';
    return zipSync({ ...parts, [path]: strToU8(edit(strFromU8(parts[path]))) }, { level: 1 });
  }

  test("a formula's error is reported, and is not taken for an empty cell", async () => {
    const row =
      '<row r="2"><c r="A2" t="str"><v>Leg</v></c><c r="B2" t="e"><f>C2/0</f><v>#DIV/0!</v></c></row></sheetData>';
    const { problems } = await shop.preview(await workbookWith((xml) => xml.replace('</sheetData>', row)));
    expect(problems).toMatchObject([{ row: 2, field: 'price', code: 'notANumber', text: '#DIV/0!' }]);
  });

  const FAR_CELL = '<row r="1000000"><c r="XFD1000000"><v>1</v></c></row></sheetData>';

  test.each([
    ['unreadable', () => Buffer.from('Name,Price\n\xE1\xCD\xE3,40', 'latin1')],
    ['unreadable', () => Buffer.from('PK\x03\x04 and nothing more')],
    ['emptyFile', () => '\n\n'],
    ['openQuote', () => 'Name,Price\n"Leg,40\nLiver,30'],
    ['fileTooLarge', () => Buffer.alloc(IMPORT_LIMITS.fileMb * 2 ** 20 + 1)],
    ['tooManyRows', () => `Name,Price${'\nLeg,40'.repeat(IMPORT_LIMITS.rows + 1)}`],
    ['unpacksTooLarge', () => workbookWith((xml) => xml + ' '.repeat(IMPORT_LIMITS.unpackedMb * 2 ** 20))],
    ['unpacksTooLarge', () => workbookWith((xml) => xml.replace('</sheetData>', FAR_CELL))],
  ])('a file is refused as %s', async (reason, file) => {
    expect((await shop.preview(await file())).error.details).toMatchObject({ reason });
  });
});

test('1,250 in a currency with three decimals is asked', async () => {
  const { preview } = await openShop('KWD');
  const file = 'Name;Price\nLeg;1,250';
  expect(faultsOf(await preview(file))).toEqual(['2 price ambiguous']);
  expect((await preview(file, 'products', { decimalMark: ',' })).rows[0].priceMinor).toBe(1250);
  expect((await preview(file, 'products', { decimalMark: '.' })).rows[0].priceMinor).toBe(1_250_000);
});

test('importing again, or the rest after an interruption, doubles no product or stock', async () => {
  const { owner, rows, preview, confirm } = await openShop();
  const lines = Array.from({ length: 150 }, (_, index) => `Cut ${index},40,2.5,30,${1000 + index}`);
  const fileOf = (some) => ['Name,Price,Stock,Cost,Barcode', ...some].join('\n');

  expect(await confirm(fileOf(lines.slice(0, 30)))).toEqual({ added: 30, changed: 0, problems: [] });
  const [first] = await rows('products');
  await owner.run('product.save', { id: first.id, name: 'Renamed' });
  const twice = await Promise.all([confirm(fileOf(lines)), confirm(fileOf(lines))]);
  expect(twice.map(({ added }) => added).sort()).toEqual([0, 120]);

  const dearer = fileOf(['cut 149,45,9,30']);
  expect((await preview(dearer)).rows).toMatchObject([
    { action: 'change', before: { priceMinor: 4000 }, notes: ['alreadyStocked'] },
  ]);
  await confirm(dearer);
  expect(await rows('products')).toHaveLength(150);
  expect(await rows('products')).toContainEqual(
    expect.objectContaining({ name: 'Cut 149', priceMinor: 4500, barcode: '1149' }),
  );
  expect(sumBy(await rows('stockLevels'), (level) => level.valueMinor)).toBe(150 * 7500);
});

test('a debt is set and never added, and one that has moved since is left alone', async () => {
  const { owner, rows, confirm } = await openShop();
  const balances = async () => (await rows('customers')).map(({ balanceMinor }) => balanceMinor).sort();
  const fileOf = (debt) => `الاسم,الجوال,الرصيد\nعلي,0501111111,${debt}\nعلى,0502222222,${debt}\nالإجمالي,,200`;

  await confirm(fileOf(100), 'customers');
  await confirm(fileOf(100), 'customers');
  expect(await balances()).toEqual([10_000, 10_000]);

  const [{ id: customerId }] = await rows('customers');
  await owner.run('customer.repay', { id: testId(), customerId, amountMinor: 4000, method: 'transfer' });
  expect(await confirm(fileOf(90), 'customers')).toMatchObject({ added: 0, changed: 1 });
  expect(await balances()).toEqual([6000, 9000]);
});

test('opening stock also covers what was sold offline before it, and gives that sale its cost', async () => {
  const { owner, branchId, rows, confirm } = await openShop();
  const leg = await owner.run('product.save', productPayload({ name: 'Leg' }));
  const shift = await owner.run('shift.open', { id: testId(), branchId, openingFloatMinor: 0 });
  await owner.run('sale.record', salePayload(shift, [[leg, 2000]]), { offline: true });
  server.time += 60_000;

  expect(await confirm('Name,Price,Stock,Cost\nLeg,,10,30')).toEqual({ added: 0, changed: 1, problems: [] });
  await owner.pull();
  expect(await rows('stockLevels')).toMatchObject([{ qty: 8000, valueMinor: 24_000 }]);
});

test.each([
  ['500.00- SAR', -50_000],
  ['500 SAR-', -50_000],
  ['٥٠٠٫٠٠ ر.س.-', -50_000],
  ['500/-', 50_000],
])('the debt "%s" is %i', async (cell, openingBalanceMinor) => {
  const shop = await openShop();
  expect((await shop.preview(`Name,Balance\nHuda,${cell}`, 'customers')).rows).toMatchObject([{ openingBalanceMinor }]);
});

test('a debt is not given to one of two namesakes, to an account that has been used, or in closed books', async () => {
  const { owner, preview } = await openShop();
  const add = (name, phone) => owner.run('customer.save', { id: testId(), name, phone, openingBalanceMinor: 10_000 });
  const [, , { id: customerId }] = [
    await add('Ahmed', '0501111111'),
    await add('Ahmed', '0502222222'),
    await add('Huda'),
    await add('Omar'),
  ];
  const { id: refId } = await owner.run('customer.repay', {
    id: testId(),
    customerId,
    amountMinor: 100,
    method: 'card',
  });
  await owner.run('entry.reverse', { id: testId(), refId, reason: 'Typed twice' });
  await owner.run('books.close', { throughDay: (await owner.pull()).changes.customers[0].openingDay });
  const planned = await preview('Name,Balance\nAhmed,70\nHuda,70\nOmar,70', 'customers');
  expect(faultsOf(planned)).toEqual(['2 name namesakes']);
  expect(planned.rows).toMatchObject([
    { action: 'same', notes: ['accountInUse'] },
    { action: 'same', notes: ['openingClosed'] },
  ]);
});

test('what headings say of units and VAT counts, and a category keeps its first spelling', async () => {
  const { owner, preview } = await openShop();
  await owner.run('settings.update', { vatPct: 15 });
  expect(
    (await preview('Name,Price,Stock (pcs),Cost incl VAT,Category\nEggs,60,10,46,Dairy\nMilk,5,1,,dairy')).rows,
  ).toMatchObject([{ unit: 'piece', openingQty: 10, costMinor: 4000, category: 'Dairy' }, { category: 'Dairy' }]);
  expect(faultsOf(await preview('Name,Price,Unit,Cost per kg\nHead,30,piece,12'))).toEqual(['2 cost otherUnit']);
});
