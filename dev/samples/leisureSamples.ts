import { buildEpub } from '../../test/documents/buildEpub';
import { buildOdp } from '../../test/documents/buildOdp';
import { buildOdt } from '../../test/documents/buildOdt';
import { buildPptx } from '../../test/documents/buildPptx';
import { joinLines, type SampleFile } from './SampleFile';

const RIVER_CHAPTERS = [
  {
    title: 'The first mile',
    paragraphs: [
      'A river begins as a wet patch on a hillside. Within a mile it can roll a stone the size of a fist, and every stone it rolls wears the bed a little deeper.',
      'How much a stream can carry depends on its speed far more than on its depth.',
    ],
  },
  {
    title: 'Floods',
    paragraphs: [
      'Twice a year the water leaves its banks and, as the current slows, floods deposit fine silt across the valley floor, a little each spring.',
      'Dig into the meadow and each deposit shows as a pale line. A thick deposit marks a year that the old farmers still talk about.',
    ],
  },
  {
    title: 'The delta',
    paragraphs: [
      'At the sea the river must deposit everything it has left. It blocks its own way, splits, and blocks its way again, until the map looks like the foot of a bird.',
    ],
  },
];

export const LEISURE_SAMPLES: readonly SampleFile[] = [
  {
    path: 'Books/How Rivers Move.epub',
    ageDays: 154,
    buildContent: () => buildEpub(RIVER_CHAPTERS, 'How Rivers Move'),
  },
  {
    path: 'Soup recipes.odt',
    ageDays: 61,
    buildContent: () =>
      buildOdt([
        'Red lentil soup',
        'Soften an onion in olive oil, add cumin, a cup of red lentils and four cups of stock. Simmer for twenty minutes and finish with lemon.',
        'Leek and potato soup',
        'Cook three leeks slowly in butter. Add two potatoes, cover with water and blend when soft.',
      ]),
  },
  {
    path: 'Documents/Club/Garden club plan.pptx',
    ageDays: 241,
    buildContent: () =>
      buildPptx([
        {
          title: 'The year ahead',
          paragraphs: [
            'A seed swap in February, a plant sale in May and open gardens on the first weekend of July',
            'Four evening talks: compost, pruning, ponds and growing on a balcony',
          ],
          notes: 'Ask who can lend trestle tables, and who will look after the tea urn this year.',
        },
        {
          title: 'Summer show',
          paragraphs: [
            'This time the hall needs a deposit by April, so ticket sales open two weeks earlier this year.',
          ],
        },
      ]),
  },
  {
    path: 'Documents/Club/Pruning talk.odp',
    ageDays: 310,
    buildContent: () =>
      buildOdp([
        {
          title: 'Pruning apple trees',
          paragraphs: ['Start with dead, damaged and crossing wood'],
        },
        { title: 'When to stop', paragraphs: ['Never take more than a quarter in one winter'] },
      ]),
  },
];

export const SD_CARD_SAMPLES: readonly SampleFile[] = [
  {
    path: 'Books/Small Space Gardens.epub',
    ageDays: 265,
    buildContent: () =>
      buildEpub(
        [
          {
            title: 'One sunny wall',
            paragraphs: [
              'Beans, tomatoes and a fig will all grow in pots against a wall that faces south.',
            ],
          },
        ],
        'Small Space Gardens',
      ),
  },
  {
    path: 'Backups/Reading list.txt',
    ageDays: 676,
    buildContent: () => joinLines('How Rivers Move', 'Small Space Gardens', 'A Year of Soup'),
  },
];
