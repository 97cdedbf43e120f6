import { createImageBytes } from '../../../test/support/formats/createImageBytes';
import { importFile } from '../../../test/support/formats/importFile';
import { listOutline } from '../../../test/support/formats/listOutline';

function createNote(enml, elements = '', title = 'Trip') {
  const content = `<?xml version="1.0"?><!DOCTYPE en-note SYSTEM "enml2.dtd"><en-note>${enml}</en-note>`;
  return `<note><title>${title}</title><content><![CDATA[${content}]]></content>${elements}</note>`;
}

function createResource(mime, base64, fileName = 'file') {
  return `<resource><data encoding="base64">\n${base64}\n</data><mime>${mime}</mime><resource-attributes><file-name>${fileName}</file-name></resource-attributes></resource>`;
}

function createTask(title, elements) {
  return `<task><title>${title}</title><taskGroupNoteLevelID>group-1</taskGroupNoteLevelID>${elements}</task>`;
}

function importNotes(...notes) {
  return importFile(
    'notes.enex',
    `<?xml version="1.0"?><en-export>${notes.join('\n')}</en-export>`,
  );
}

test.each([
  [
    'en-todo elements',
    '<div><en-todo checked="true"/>Hat</div><div><en-todo></en-todo>Map</div>',
    '',
  ],
  [
    'en-todo elements in a list',
    '<ul><li><b><en-todo checked="true"/></b>Hat</li><li><en-todo checked="false"/>Map</li></ul>',
    '',
  ],
  [
    'styled list items',
    '<ul style="--en-todo:true;"><li style="--en-checked:true;"><div>Hat</div></li><li style="--en-checked:false;"><div>Map</div></li></ul>',
    '',
  ],
  [
    'task elements',
    '<div style="--en-task-group:true; --en-id:group-1;"><div>Placeholder</div></div>',
    createTask('Map', '<sortWeight>B</sortWeight>') +
      createTask('Hat', '<sortWeight>A</sortWeight><taskStatus>completed</taskStatus>'),
  ],
])('%s become a checklist', async (_name, enml, elements) => {
  const notebook = await importNotes(createNote(`${enml}<div>End</div>`, elements));

  expect(notebook.nodes).toMatchObject([{ isList: true, body: '[x] Hat\n[ ] Map\nEnd' }]);
});

test.each([
  ['tags', '<tag>Home</tag><tag>R&amp;D</tag>', { keywordNames: ['Home', 'R&D'] }],
  [
    'dates',
    '<created>20240203T040506Z</created><updated>20240304T050607Z</updated>',
    { createdAt: '2024-02-03T04:05:06.000Z', modifiedAt: '2024-03-04T05:06:07.000Z' },
  ],
  [
    'source addresses',
    '<note-attributes><source-url>https://example.com</source-url></note-attributes>',
    { body: 'Text\nhttps://example.com' },
  ],
  [
    'due dates',
    createTask('Pay', '<dueDate>20240302T045959Z</dueDate><timeZone>America/New_York</timeZone>'),
    { body: 'Text\n[ ] Pay (due 1 Mar 2024)' },
  ],
])('%s carry over', async (_name, elements, expectedFields) => {
  const notebook = await importNotes(createNote('Text', elements));

  expect(listOutline(notebook)).toMatchObject([expectedFields]);
});

test.each([
  ['after indentation', '<div>&nbsp;&nbsp;<en-todo checked="true"/>Hat</div>', '[x]   Hat'],
  [
    'in a table',
    '<table><tr><td>Hat</td><td><en-todo checked="true"/></td></tr></table>',
    'Hat | [x]',
  ],
])('a checkbox %s stays on the line of its text', async (_name, enml, body) => {
  expect((await importNotes(createNote(enml))).nodes).toMatchObject([{ body }]);
});

test('each note gets the bytes of its own line-wrapped picture', async () => {
  const images = [createImageBytes('a', 40_000), createImageBytes('b')];
  const notes = images.map((image) => {
    const base64 = Buffer.from(image).toString('base64').replace(/.{76}/g, '$&\r\n');
    return createNote('<en-media hash="1"/>', createResource('image/jpeg', base64));
  });

  const notebook = await importNotes(...notes);

  expect(notebook.nodes.map(({ imagePath }) => notebook.stagedImages.get(imagePath))).toEqual(
    images,
  );
});

test.each([
  [
    'an attachment',
    '',
    createResource('application/pdf', 'AQID', 'ticket.pdf'),
    /attachment.*“ticket.pdf”/,
  ],
  [
    'a damaged picture',
    '',
    createResource('image/png', '???', 'map.png'),
    /damaged picture.*“map.png”/,
  ],
  ['a missing picture', '<en-media hash="1"/>', '', /missing.*“Trip”/],
  ['encrypted text', '<en-crypt>c2VjcmV0</en-crypt>', '', /Encrypted.*“Trip”/],
  [
    'a reminder',
    '',
    '<note-attributes><reminder-time>20240203T040506Z</reminder-time></note-attributes>',
    /Reminders.*“Trip”/,
  ],
])('%s is reported and the text is kept', async (_name, enml, elements, expectedWarning) => {
  const notebook = await importNotes(createNote(`${enml}Text`, elements));

  expect(notebook).toMatchObject({
    nodes: [{ body: 'Text', imagePath: null }],
    warnings: [expect.stringMatching(expectedWarning)],
  });
});

test('a malformed note is reported and does not stop the next one', async () => {
  const notebook = await importNotes(
    createNote('', '<tag>unclosed', 'Bad'),
    createNote('', '', 'Good'),
  );

  expect(notebook).toMatchObject({
    nodes: [{ title: 'Good' }],
    warnings: ['1 damaged note will be skipped: “Bad”.'],
  });
});
