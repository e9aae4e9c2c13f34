import { profitLines, vatLines, worthLines, type VatLine, type WorthLine } from '@butcher/domain';
import { headingCell, type Sheet, type SheetMaker } from './sheetParts';
import { spreadsheetDate, type Cell } from './spreadsheetThread';
import { sayExpense, type Word } from './workbookWords';

/** The report's own figures, with a column for each branch if there are several. */
export function summarySheet(maker: SheetMaker): Sheet {
  const { report, directory, language } = maker;
  const { business, settings } = directory;
  const branches = report.branches.length > 1 ? report.branches : [];
  const fact = (word: Word, value: string | null | undefined, isDay = false): Cell[][] =>
    value
      ? [
          [
            maker.say(word),
            isDay ? { value: spreadsheetDate(Date.parse(value)), format: maker.formats.day } : { value },
          ],
        ]
      : [];
  const amount = (label: string, minor: number): Cell[] => [label, maker.money(minor)];
  const named = ({ name, amountMinor }: VatLine | WorthLine): Cell[] => amount(maker.say(name), amountMinor);
  const part = (title: Word, rows: Cell[][], columns: string[] = []): Cell[][] =>
    rows.length > 0
      ? [
          [],
          [maker.say(title), maker.say('total'), ...columns].map((heading, index) => headingCell(heading, index > 0)),
          ...rows,
        ]
      : [];

  const statement = profitLines(report).map(({ name, of, isTotal }): Cell[] => {
    const fontWeight = isTotal ? 'bold' : undefined;
    const figures = [report, ...branches].map((figuresOf): Cell => ({
      value: maker.money(of(figuresOf)),
      format: maker.formats.money,
      fontWeight,
    }));
    return [{ value: maker.say(name), fontWeight }, ...figures];
  });
  if (report.guessCount) statement.push(amount(maker.say('guessedCost'), report.guessedCostMinor));

  const firstRows = [
    ...fact('business', business.name),
    ...fact('taxNumber', maker.showsVat ? settings.taxNumber : null),
    ...fact('branch', maker.nameIn('branches', report.branchId) ?? maker.say('allBranches')),
    ...fact('from', report.from, true),
    ...fact('to', report.to, true),
    ...fact('currency', business.currency),
    ...fact('closedThrough', settings.closedThroughDay, true),
    ...part(
      'profitAndLoss',
      statement,
      branches.map(({ branchId }) => maker.nameIn('branches', branchId) ?? ''),
    ),
    ...part('vat', vatLines(report, settings).map(named)),
    ...part(
      'perExpense',
      report.expenses.map(({ category, amountMinor }) => amount(sayExpense(category, language), amountMinor)),
    ),
    ...part(
      'perMethod',
      report.takings.map(({ method, amountMinor }) => amount(maker.say(method), amountMinor)),
    ),
    ...part('atEnd', worthLines(report.atEnd).map(named)),
    ...(report.branchId ? [[maker.say('debtsOfAll')]] : []),
  ];
  const figureColumns = [report, ...branches].map(() => ({ width: 20, format: maker.formats.money }));
  return { layout: maker.layout('summary', [{ width: 40 }, ...figureColumns], false), firstRows };
}
