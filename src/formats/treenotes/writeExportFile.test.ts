import { EXPORTED_AT, exportRecords } from '../../../test/support/formats/exportRecords';
import { createTreeNode } from '../../domain/treeNode';
import { writeExportFile } from './writeExportFile';

test('the file has exactly the members of the export format, with each existing image once', async () => {
  const records = {
    nodes: ['missing.jpg', 'a.jpg', 'a.jpg'].map((imagePath, index) =>
      createTreeNode({ id: `node-${index}`, imagePath }),
    ),
    keywords: [{ id: 'home', name: 'Home' }],
    nodeKeywords: [{ nodeId: 'node-0', keywordId: 'home' }],
  };

  const { content } = await exportRecords(
    writeExportFile,
    records,
    new Map([['a.jpg', Uint8Array.of(1, 2, 3, 255)]]),
  );

  expect(JSON.parse(content.toString())).toEqual({
    format: 'treenotes',
    version: 1,
    exportedAt: EXPORTED_AT,
    ...records,
    images: { 'a.jpg': 'AQID/w==' },
  });
});
