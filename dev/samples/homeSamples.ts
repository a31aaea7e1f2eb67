import { buildDocx } from '../../test/documents/buildDocx';
import { buildOdt } from '../../test/documents/buildOdt';
import { buildPdf } from '../../test/documents/buildPdf';
import { buildPptx } from '../../test/documents/buildPptx';
import { buildXlsx } from '../../test/documents/buildXlsx';
import { joinLines, type SampleFile } from './SampleFile';

const LEASE_PAGES = [
  [
    'Residential lease: 14 Alder Court',
    '1. Rent',
    'The monthly rent is $1,850, and its due date is the first of each month. Before the keys are handed over, the tenant pays a security deposit of $1,850, held in a separate account until the lease ends.',
    '2. Term',
    'The lease runs for twelve months and then continues month to month. The notice period is sixty days for either side.',
  ],
  [
    '3. Utilities',
    'The landlord pays for water and waste collection. The tenant pays for electricity, gas and internet, and reads the meters on the first and last day.',
    '4. Quiet hours',
    'Music and power tools stay off between ten at night and seven in the morning.',
    '5. Guests',
    'A guest may stay for up to three weeks. Subletting needs written consent.',
    '6. Insurance',
    'The building is insured by the landlord. Furniture and other belongings are not.',
  ],
  [
    '7. Moving out',
    'The tenant gives sixty days’ written notice and leaves the home clean and empty. Both parties walk through the rooms together on the day of departure.',
    'The landlord will return the deposit within 21 days of the tenant moving out, together with a written list of any amounts kept and the receipts for them.',
    'Ordinary wear may not be charged against the deposit. This includes faded paint and small nail holes.',
  ],
  [
    '8. Repairs',
    'The tenant reports leaks, loss of heating and broken locks as soon as they are noticed. Urgent repairs begin within one working day, and all others within two weeks of the report.',
    '9. Pets',
    'If agreed in writing, one cat or small dog is allowed with a further deposit of $300, paid before the pet moves in and returned with the rest.',
  ],
];

export const HOME_SAMPLES: readonly SampleFile[] = [
  {
    path: 'Documents/Home/Alder Court lease.pdf',
    ageDays: 4,
    buildContent: () => buildPdf(LEASE_PAGES.map((paragraphs) => paragraphs.join('\n'))),
  },
  {
    path: 'Documents/Archive/Alder Court lease.pdf',
    ageDays: 332,
    buildContent: () =>
      buildPdf(['Residential lease: 14 Alder Court\nDraft for review. Not signed.']),
  },
  {
    path: 'Documents/Home/Deposit refund letter.docx',
    ageDays: 6,
    buildContent: () =>
      buildDocx([
        'Dear Ms. Okafor,',
        'I moved out of 9 Birch Row and returned both keys on Friday. Please send the full deposit to the account shown below by the end of the month.',
        'We found no damage on our walk through the rooms, so nothing should be kept from the deposit. The pet deposit of $300 is due at the same time.',
        'Thank you for four easy years.',
        'Kind regards,',
        'Renée Lindqvist',
      ]),
  },
  {
    path: 'Documents/Home/Appliances/Boiler warranty.pdf',
    ageDays: 25,
    buildContent: () =>
      buildPdf([
        'Five-year warranty\nThe warranty covers parts and labor as long as the boiler is serviced once a year. Call the service department and quote order #A-2291 to book a visit.',
      ]),
  },
  {
    path: 'Documents/Home/Furniture list.xlsx',
    ageDays: 30,
    buildContent: () =>
      buildXlsx([
        {
          name: 'Rooms',
          rows: [
            ['Room', 'Item', 'Width', 'Depth'],
            ['Kitchen', 'Oak table', 160, 85],
            ['Living room', 'Green sofa', 210, 92],
            ['Bedroom', 'Wardrobe', 120, 60],
          ],
        },
      ]),
  },
  {
    path: 'Documents/Home/Kitchen ideas.pptx',
    ageDays: 39,
    buildContent: () =>
      buildPptx([
        {
          title: 'A brighter kitchen',
          paragraphs: ['Open shelves, pale tiles and one long counter'],
        },
        {
          title: 'What comes first',
          paragraphs: ['The oven needs a repair soon, or a replacement'],
          notes: 'The order of the work depends on the electrician.',
        },
      ]),
  },
  {
    path: 'Documents/Home/Meter readings.txt',
    ageDays: 7,
    buildContent: () => joinLines('Electricity 48,211 kWh', 'Gas 7,904 m³', 'Water 1,263 m³'),
  },
  {
    path: 'Documents/Notes/Moving checklist.txt',
    ageDays: 162,
    buildContent: () =>
      joinLines(
        'Moving checklist',
        '',
        'Six weeks before: book the van, measure the new rooms and start using up what is in the freezer. Sort the cellar into things to keep, sell and give away.',
        'Two weeks before: forward the mail, tell the bank and the dentist, and borrow the hand truck from next door. Pack the books in small boxes only.',
        'The night before: defrost the fridge, charge the drill and put the kettle, two mugs and the bed screws in the box that travels with us.',
        'On the last day, photograph every room and read the meters before asking for the deposit back.',
      ),
  },
  {
    path: 'Documents/Archive/Old apartment/Contracts/Storage unit agreement with Northgate Self Storage, signed copy.odt',
    ageDays: 598,
    buildContent: () =>
      buildOdt([
        'Storage unit agreement',
        'Unit 114 is rented month to month, with access every day from six in the morning until nine at night. Fuel, paint and food may not be stored. The renter insures the contents and keeps the corridor clear.',
        'Either side may end the agreement with two weeks of notice. The unit must be left swept and empty. A key deposit of $25 is returned when the padlock is handed in at the front desk.',
      ]),
  },
];
