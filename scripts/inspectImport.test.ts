import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directory = mkdtempSync(join(tmpdir(), 'inspect-import-'));

afterAll(() => rmSync(directory, { recursive: true }));

function inspectFile(fileName, content) {
  const path = join(directory, fileName);
  writeFileSync(path, content);
  const scriptArguments = [require.resolve('tsx/cli'), join(__dirname, 'inspectImport.ts'), path];
  return spawnSync(process.execPath, scriptArguments, { encoding: 'utf8' });
}

test('a readable file is printed as JSON', () => {
  const { stdout } = inspectFile('Milk.md', '![](data:image/png;base64,AQID)');

  expect(JSON.parse(stdout)).toEqual({
    nodes: [expect.objectContaining({ title: 'Milk' })],
    keywords: [],
    nodeKeywords: [],
    imageCount: 1,
    warnings: [],
  });
});

test('a file without ids or dates prints the same on every run', () => {
  const { stdout } = inspectFile('Milk.md', 'Text');

  expect(inspectFile('Milk.md', 'Text')).toMatchObject({ status: 0, stdout });
});

test('a rejected file gives the user’s message on stderr and exit status 1', () => {
  expect(inspectFile('empty.json', '')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'This file is empty.\n',
  });
});
