import { buildOds } from '../../test/documents/buildOds';
import { buildXlsx } from '../../test/documents/buildXlsx';
import type { Sheet } from '../../test/documents/content';
import { joinLines, type SampleFile } from './SampleFile';

type Expense = readonly [dayOfMonth: number, item: string, amount: string];

const REGULAR_EXPENSES: readonly Expense[] = [
  [1, 'Rent', '1,850.00'],
  [2, 'Groceries', '86.40'],
  [4, 'Electricity', '64.12'],
  [6, 'Phone plan', '22.00'],
  [11, 'Train pass', '84.00'],
  [15, 'Internet', '39.00'],
  [18, 'Water', '28.70'],
  [22, 'Groceries', '71.35'],
  [25, 'Home insurance', '31.50'],
];

function buildBudgetSheet(monthName: string, extraExpenses: readonly Expense[]): Sheet {
  const rows = [...REGULAR_EXPENSES, ...extraExpenses]
    .sort(([firstDay], [secondDay]) => firstDay - secondDay)
    .map(([day, item, amount]) => [`${monthName.slice(0, 3)} ${day}`, item, amount]);
  return { name: monthName, rows: [['Date', 'Item', 'Amount'], ...rows] };
}

export const MONEY_SAMPLES: readonly SampleFile[] = [
  {
    path: 'Documents/Money/Household budget.xlsx',
    ageDays: 11,
    buildContent: () =>
      buildXlsx([
        buildBudgetSheet('January', [[19, 'Winter boots', '112.00']]),
        buildBudgetSheet('February', [[14, 'Concert tickets', '58.00']]),
        buildBudgetSheet('March', [
          [9, 'Kitchen fitter deposit', '600.00'],
          [12, 'Dentist', '120.00'],
          [14, 'Birthday present', '35.99'],
          [17, 'Summer camp deposit', '150.00'],
          [20, 'Bike rental deposit refund', '50.00'],
          [27, 'Plant nursery', '18.25'],
        ]),
        buildBudgetSheet('April', [[8, 'Boiler service', '95.00']]),
      ]),
  },
  {
    path: 'Documents/Money/Savings goals.ods',
    ageDays: 47,
    buildContent: () =>
      buildOds([
        {
          name: 'Goals',
          rows: [
            ['Goal', 'Target', 'Saved'],
            ['Trip to Kyoto', 4200, 3150],
            ['New kitchen', 9000, 2400],
            ['Rainy days', 6000, 6000],
          ],
        },
      ]),
  },
  {
    path: 'Documents/Money/payments.csv',
    ageDays: 2,
    buildContent: () =>
      joinLines(
        'date,reference,status,amount',
        '2026-10-02,INV-2041,paid,420.00',
        '2026-10-20,market stall,paid,96.00',
        '2026-11-15,INV-2077,paid,185.50',
        '2026-12-06,"gift cards, winter fair",paid,240.00',
        '2027-01-05,INV-2130,open,960.00',
      ),
  },
  {
    path: 'Documents/Notes/Studio notes.md',
    ageDays: 27,
    buildContent: () =>
      joinLines(
        '# Studio notes',
        '',
        '- Resend INV-2077 with the new postal address',
        '- Order more stoneware clay: 555-0142',
        '- INV-2102 covers both workshops',
        '- The due date for the kiln rental is the first of May',
      ),
  },
  {
    path: 'Projects/ledger/test_invoice.py',
    ageDays: 97,
    buildContent: () =>
      joinLines(
        'from ledger import format_invoice_number',
        '',
        '',
        'def test_first_number_is_padded():',
        '    expected = "INV-0001"',
        '    assert format_invoice_number(1) == expected',
      ),
  },
  {
    path: 'Projects/ledger/export.log',
    ageDays: 97,
    buildContent: () =>
      joinLines(
        '09:14:51 deploy finished',
        '09:14:52 saved INV-2041.pdf',
        '09:14:53 saved INV-2042.pdf',
      ),
  },
  {
    path: 'Projects/cabin/src/booking.ts',
    ageDays: 64,
    buildContent: () =>
      joinLines(
        "import { roundCents } from './money';",
        '',
        'export interface Booking {',
        '  nightCount: number;',
        '  nightlyRate: number;',
        '  deposit: number;',
        '}',
        '',
        'export function getTotal(b: Booking) {',
        '  return b.nightCount * b.nightlyRate;',
        '}',
        '',
        '// Subtracts what was paid in advance.',
        'export function getBalance(b: Booking) {',
        '  const total = getTotal(b);',
        '  return roundCents(total - b.deposit);',
        '}',
        '',
        'export function getTax(b: Booking) {',
        '  return roundCents(getTotal(b) * 0.08);',
        '}',
      ),
  },
];
