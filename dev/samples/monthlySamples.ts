import dayjs, { type Dayjs } from 'dayjs';

import { buildDocx } from '../../test/documents/buildDocx';
import { buildPdf } from '../../test/documents/buildPdf';
import type { SampleFile } from './SampleFile';

const MONTH_COUNT = 54;

function buildStatement(month: Dayjs): Promise<Uint8Array> {
  const lines = [
    `Harbor Savings statement, ${month.format('MMMM YYYY')}`,
    `Your salary arrived by direct deposit on ${month.date(25).format('MMMM D')}, and the closing balance was $${2100 + month.month() * 137}.`,
    'Card payments went to the grocer, the pharmacy, the railway and the bookshop. Standing orders covered rent, electricity, water, internet and home insurance.',
    'Please check every line and tell us within sixty days if something looks wrong. We never ask for your password by phone or by message.',
    'Interest is worked out daily and paid on the last working day of each month. Keep this statement with your tax records.',
  ];
  return buildPdf([lines.join('\n')]);
}

function buildReceipt(month: Dayjs): Uint8Array {
  return buildDocx([
    `Rent receipt, ${month.format('MMMM YYYY')}`,
    `Received with thanks on ${month.date(1).format('MMMM D')}. The security deposit stays in its own account and is not part of this payment.`,
    'The rent includes water, waste collection and the care of the shared garden. Windows on the street side are cleaned in spring and autumn.',
    'Report repairs to the office on weekdays between nine and five. For a leak, a lost key or no heating, call the caretaker at any hour.',
    'Bicycles belong in the rack behind the laundry room. Please keep the stairs clear.',
  ]);
}

/** Enough similar files for a search for "deposit" to fill three result pages. */
export function listMonthlySamples(currentTimeMs: number): SampleFile[] {
  const today = dayjs(currentTimeMs);
  const months = Array.from({ length: MONTH_COUNT }, (_, index) =>
    today.subtract(index + 1, 'month').endOf('month'),
  );

  return months.flatMap((month) => {
    const directoryPath = `Documents/Archive/${month.year()}`;
    const monthName = month.format('MMM YYYY');
    const ageDays = today.diff(month, 'day');
    return [
      {
        path: `${directoryPath}/Bank statement ${monthName}.pdf`,
        ageDays,
        buildContent: () => buildStatement(month),
      },
      {
        path: `${directoryPath}/Rent receipt ${monthName}.docx`,
        ageDays,
        buildContent: () => buildReceipt(month),
      },
    ];
  });
}
