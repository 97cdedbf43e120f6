import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../../src/domain/treeNode';
import { buildFolderChain, type NodeFixture } from './buildRecords';

const LONG_TITLE = 'Everything to remember before the builders arrive on Monday, '
  .repeat(4)
  .slice(0, MAX_TITLE_LENGTH);
const PARAGRAPH =
  'The survey found damp in the north wall. Call 020 7946 0123 or see https://example.com/report for the quote.\n\n';

/** Content that strains the layout. */
export const EDGE_CASE_NOTES: readonly NodeFixture[] = [
  {
    title: LONG_TITLE,
    body: 'Donaudampfschifffahrtsgesellschaftskapitänswitwenrentenauszahlungstag is one word.',
    keywords: [
      'a keyword that uses all forty characters',
      ...Array.from({ length: 29 }, (_, index) => `topic ${index + 1}`),
    ],
  },
  buildFolderChain(50, [{ title: 'The deepest note' }]),
  { title: 'قائمة التسوق', isList: true, body: '[x] خبز\n[ ] زيت زيتون\n[ ] طماطم وخيار' },
  { title: '麻婆豆腐 🌶️🥢', body: '豆腐切块，花椒炒香，加入豆瓣酱和牛肉末。👨‍👩‍👧‍👦 都喜欢。' },
  {
    title: 'Custom colours',
    bgColor: '#1F4E79',
    textColor: '#FFE9A8',
    body: 'See www.example.com',
    keywords: ['topic 1'],
  },
  { title: 'Missing picture', imagePath: 'images/missing.jpg', iconId: 'not-an-icon' },
  { body: 'An untitled note\nwith a second line' },
  {
    title: 'Longest note',
    body: `${PARAGRAPH.repeat(1000).slice(0, MAX_BODY_LENGTH - 200)}\nThe last word is zeppelin.`,
  },
  {
    title: 'Longest list',
    isList: true,
    body: Array.from({ length: 2000 }, (_, index) => `[ ] Item ${index + 1}`).join('\n'),
  },
];
