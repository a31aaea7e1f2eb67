import { buildDocx } from '../../test/documents/buildDocx';
import { buildPdf } from '../../test/documents/buildPdf';
import { joinLines, type SampleFile } from './SampleFile';

export const TRAVEL_SAMPLES: readonly SampleFile[] = [
  {
    path: 'Download/Lake cabin booking.html',
    ageDays: 50,
    buildContent: () =>
      joinLines(
        '<!doctype html><meta charset="utf-8"><style>h1 { color: teal }</style>',
        '<h1>Heron Lake cabins</h1>',
        '<p>Thank you, your stay is confirmed. A 20% <b>deposit</b> was charged today and the rest is due on arrival.</p>',
        '<p>Cancel up to a week ahead and the deposit is refunded. Take the early ferry to the island: the key is in the boathouse.</p>',
      ),
  },
  {
    path: 'Train tickets.pdf',
    ageDays: 73,
    buildContent: () =>
      buildPdf([
        'Two adults, coach 6, seats 41 and 42\nDeparture 08:12 from platform 3. The train connects with the noon ferry.',
      ]),
  },
  {
    path: 'Packing list.txt',
    ageDays: 2,
    buildContent: () =>
      joinLines('Passports', 'Rain jackets', 'Plug adapter', 'A book for the train'),
  },
  {
    path: 'Documents/Travel/京都の宿 予約メモ.txt',
    ageDays: 221,
    buildContent: () =>
      joinLines(
        '京都の宿 予約メモ',
        '東京のホテルを朝八時に出て、新幹線で京都へ向かう。駅から宿までは川沿いを歩いて十五分ほど。',
        'チェックイン時に保証金（deposit）として一万円を支払い、出発の朝に返金されます。',
        '朝食は七時から。庭の見える部屋をお願いしてある。',
      ),
  },
  {
    path: 'Documents/Travel/رحلة عمّان.txt',
    ageDays: 280,
    buildContent: () =>
      joinLines(
        'ملاحظات الرحلة',
        'يقع الفندق قرب وسط المدينة، ويمكن الوصول إلى السوق القديم مشيًا في عشر دقائق.',
        'تنطلق الحافلة إلى البتراء من أمام الفندق في السادسة والنصف صباحًا.',
      ),
  },
  {
    path: 'Documents/Travel/Phrases to learn.docx',
    ageDays: 190,
    buildContent: () =>
      buildDocx([
        'French: Un café crème, s’il vous plaît.',
        'German: Wo ist die Hauptstraße?',
        'Polish: Poproszę bilet do Łodzi.',
        'Greek: Πού είναι το λιμάνι;',
        'Russian: Где находится вокзал?',
        'Korean: 기차역이 어디에 있나요?',
        'Thai: สถานีรถไฟอยู่ที่ไหน',
        'Hindi: रेलवे स्टेशन कहाँ है?',
      ]),
  },
];
