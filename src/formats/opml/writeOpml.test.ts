import { exportRecords } from '../../../test/support/formats/exportRecords';
import { createTreeNode } from '../../domain/treeNode';
import { writeOpml } from './writeOpml';

async function exportNode(fields) {
  const { content } = await exportRecords(writeOpml, { nodes: [createTreeNode(fields)] });
  return content.toString();
}

test('markup characters and line breaks are escaped in the standard attributes', async () => {
  const opml = await exportNode({ title: '<a> & "b"', body: 'one\ntwo' });

  expect(opml).toContain('text="&lt;a&gt; &amp; &quot;b&quot;" _note="one&#10;two"');
});

test('a character that XML forbids is replaced in the standard attribute', async () => {
  expect(await exportNode({ title: 'a\x01b' })).toContain('text="a\ufffdb"');
});
