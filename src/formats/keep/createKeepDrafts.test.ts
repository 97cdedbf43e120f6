import { createTgz, createZip } from '../../../test/support/formats/createArchive';
import { importFile } from '../../../test/support/formats/importFile';
import { listOutline, listTitles } from '../../../test/support/formats/listOutline';
import { HUES } from '../../theme/hues';

function createNoteJson(fields) {
  return JSON.stringify({ color: 'DEFAULT', isTrashed: false, title: '', ...fields });
}

test.each([
  [
    'text',
    { title: 'Two\nlines', textContent: 'one\ntwo' },
    { title: 'Two lines', body: 'one\ntwo' },
  ],
  [
    'checklist',
    {
      listContent: [
        { text: 'Oat\nmilk', isChecked: true },
        { text: 'Tea', isChecked: false },
      ],
    },
    { isList: true, body: '[x] Oat milk\n[ ] Tea' },
  ],
  ['label', { labels: [{ name: 'Home' }] }, { keywordNames: ['Home'] }],
  ['pin', { isPinned: true }, { keywordNames: ['Pinned'] }],
  ['colour', { color: 'YELLOW' }, { bgColor: HUES.amber.background.light }],
  [
    'link',
    {
      textContent: 'See https://example.com/a',
      annotations: [
        { title: 'A', url: 'https://example.com/a' },
        { title: 'B', url: 'https://example.com/b' },
      ],
    },
    { body: 'See https://example.com/a\nB (https://example.com/b)' },
  ],
  [
    'time of creation and of editing',
    { createdTimestampUsec: 1_700_000_000_000_000, userEditedTimestampUsec: 1_700_000_001_500_000 },
    { createdAt: '2023-11-14T22:13:20.000Z', modifiedAt: '2023-11-14T22:13:21.500Z' },
  ],
])('the %s of a Keep note carries over', async (_name, fields, expectedFields) => {
  const notebook = await importFile('note.json', createNoteJson(fields));

  expect(listOutline(notebook)).toMatchObject([expectedFields]);
});

test('a single note with an invalid field is rejected with the name of the field', async () => {
  await expect(importFile('note.json', createNoteJson({ listContent: 5 }))).rejects.toThrow(
    '“listContent”',
  );
});

test('JSON that only contains a Keep note is rejected', async () => {
  await expect(importFile('notes.json', `{"notes":[${createNoteJson({})}]}`)).rejects.toThrow(
    'wrong format',
  );
});

describe.each([
  ['zip', createZip],
  ['tgz', createTgz],
])('a German Takeout %s', (extension, createArchive) => {
  function importTakeout(files) {
    const entries = Object.entries(files).map(([name, content]) => [
      `Takeout/Notizen/${name}`,
      content,
    ]);
    const archive = createArchive({
      'Takeout/Übersicht.html': '<html>',
      ...Object.fromEntries(entries),
    });
    return importFile(`takeout.${extension}`, archive);
  }

  test('imports neither the HTML copies nor the label list', async () => {
    const notebook = await importTakeout({
      'Reise.html': '<html>',
      'Reise.json': createNoteJson({ title: 'Reise', labels: [{ name: 'Urlaub' }] }),
      'Etiketten.txt': 'Urlaub\n',
    });

    expect(notebook).toMatchObject({ format: 'keep', nodes: [{ title: 'Reise' }], warnings: [] });
  });

  test('lists pinned notes, then the newest, then the Archive folder', async () => {
    const notebook = await importTakeout({
      'a.json': createNoteJson({ title: 'Archived', isArchived: true }),
      'b.json': createNoteJson({ title: 'Old', createdTimestampUsec: 2000 }),
      'c.json': createNoteJson({ title: 'New', createdTimestampUsec: 3000 }),
      'd.json': createNoteJson({ title: 'Pinned', createdTimestampUsec: 1000, isPinned: true }),
    });

    expect(listTitles(notebook)).toEqual(['Pinned', 'New', 'Old', 'Archive', '  Archived']);
  });

  test('finds a picture that a note names .jpeg and the archive names .jpg', async () => {
    const notebook = await importTakeout({
      'a.json': createNoteJson({ attachments: [{ filePath: 'photo.jpeg' }] }),
      'photo.jpg': 'image',
    });

    expect(notebook).toMatchObject({ nodes: [{ imagePath: 'staged/1' }], warnings: [] });
  });

  test.each([
    [
      'a trashed note',
      'b.json',
      createNoteJson({ title: 'Old', isTrashed: true }),
      /^1 note from the Google Keep bin.*“Old”/,
    ],
    ['a truncated note', 'b.json', '{"title":', /damaged.*“b.json”/],
    ['an invalid note', 'b.json', createNoteJson({ labels: 5 }), /damaged.*“b.json”/],
    ['a recording', 'b.3gp', 'audio', /can’t read.*“b.3gp”/],
    ['an unused label', 'Labels.txt', 'Ideas\n', /label.*“Ideas”/],
  ])(
    'reports %s and imports the other notes',
    async (_name, fileName, content, expectedWarning) => {
      const notebook = await importTakeout({
        [fileName]: content,
        'a.json': createNoteJson({ title: 'A' }),
      });

      expect(notebook).toMatchObject({
        nodes: [{ title: 'A' }],
        warnings: [expect.stringMatching(expectedWarning)],
      });
    },
  );
});
