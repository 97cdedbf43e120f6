import { createWidgetConfigStore } from '../../src/stores/createWidgetConfigStore';
import { installFakeClock, launchStores, restartStores } from '../support/stores/launchStores';
import {
  findNode,
  getBackups,
  listDeletedBranches,
  listRows,
} from '../support/stores/storeQueries';

installFakeClock();

// Users' phones hold data in this form. Never edit it: a new format version gets a new fixture.
const STORED_VALUES = {
  manifest:
    '{"version":1,"shardIds":{"nodes":[3,7],"keywords":[4],"nodeKeywords":[8],"deletedBranches":[9]}}',
  'shard:nodes:3':
    '[{"id":"n1","parentId":null,"kind":"folder","title":"Home","body":"Flat 2","position":1,"textColor":"#000000","bgColor":"#FFFFFF","iconId":"house","iconColor":"#FF9500","imagePath":null,"isList":false,"listSort":"manual","showModified":true,"createdAt":"2026-06-01T08:00:00.000Z","modifiedAt":"2026-06-02T08:00:00.000Z","childSort":"title"}]',
  'shard:nodes:7':
    '[{"id":"n2","parentId":"n1","kind":"note","title":"Crème 豆 😀","body":"[x] milk\\n[ ] eggs","position":1.5,"textColor":"#112233","bgColor":"#FFF3C4","iconId":null,"iconColor":null,"imagePath":"images/i1.jpg","isList":true,"listSort":"uncheckedFirst","showModified":false,"createdAt":"2026-06-03T08:00:00.000Z","modifiedAt":"2026-06-04T08:00:00.000Z"}]',
  'shard:keywords:4': '[{"id":"k1","name":"Food"}]',
  'shard:nodeKeywords:8': '[{"nodeId":"n2","keywordId":"k1"}]',
  'shard:deletedBranches:9':
    '[{"branchId":"b1","rootId":"n3","deletedAt":"2026-06-20T08:00:00.000Z","node":{"id":"n3","parentId":null,"kind":"folder","title":"Travel","body":"","position":2,"textColor":"#000000","bgColor":"#FFFFFF","iconId":null,"iconColor":null,"imagePath":null,"isList":false,"listSort":"manual","showModified":true,"createdAt":"2026-06-05T08:00:00.000Z","modifiedAt":"2026-06-05T08:00:00.000Z"},"keywords":[]},{"branchId":"b1","rootId":"n3","deletedAt":"2026-06-20T08:00:00.000Z","node":{"id":"n4","parentId":"n3","kind":"note","title":"Lisbon","body":"Tram 28","position":1,"textColor":"#000000","bgColor":"#FFFFFF","iconId":null,"iconColor":null,"imagePath":null,"isList":false,"listSort":"manual","showModified":true,"createdAt":"2026-06-06T08:00:00.000Z","modifiedAt":"2026-06-06T08:00:00.000Z"},"keywords":[{"id":"k2","name":"Summer"}]}]',
  settings:
    '{"theme":"dark","fontSize":20,"defaultTextColor":"#112233","defaultBgColor":"#FFF3C4","rootChildSort":"title","passwordEnabled":true,"biometricUnlockEnabled":true,"lockTimeoutSec":300,"backupEveryHours":6,"backupsKept":12,"shareOptions":{"includeSubnotes":false,"includeTitles":false,"indentByDepth":false,"includeCheckmarks":false,"separator":"dashes"}}',
  'widgetConfig-12': '{"widgetId":"12","mode":"editNote","nodeId":"n2"}',
  backupMirror:
    '{"directory":{"uri":"content://external","name":"Documents"},"copies":[{"fileName":"a.json","uri":"content://external/a.json"}]}',
};

const STORED_FILES = {
  'file:///documents/images/i1.jpg': Uint8Array.of(1, 2, 3),
  'file:///documents/backups/fernfold-backup-2026-06-10T08-30-15-250Z-1.json':
    new TextEncoder().encode(
      '{"format":"treenotes","version":1,"exportedAt":"2026-06-10T08:30:15.250Z","nodes":[{"id":"n5","parentId":null,"kind":"note","title":"Receipt","body":"","position":1,"textColor":"#000000","bgColor":"#FFFFFF","iconId":null,"iconColor":null,"imagePath":"images/i2.jpg","isList":false,"listSort":"manual","showModified":true,"createdAt":"2026-06-07T08:00:00.000Z","modifiedAt":"2026-06-07T08:00:00.000Z"}],"keywords":[],"nodeKeywords":[],"images":{"images/i2.jpg":"BAUG"}}',
    ),
};

function launchVersion1() {
  return launchStores({
    disk: { valuesByKey: Object.entries(STORED_VALUES), filesByUri: Object.entries(STORED_FILES) },
  });
}

test.each(['shard:nodes:3', 'shard:nodes:7'])(
  'the node in %s loads with every field',
  async (key) => {
    const [storedNode] = JSON.parse(STORED_VALUES[key]);

    expect(findNode(await launchVersion1(), storedNode.id)).toMatchObject(storedNode);
  },
);

test('the hierarchy, keywords and images load', async () => {
  expect(listRows(await launchVersion1())).toMatchObject([
    { title: 'Home', depth: 0 },
    { title: 'Crème 豆 😀', depth: 1, keywordNames: ['Food'], imageBytes: Uint8Array.of(1, 2, 3) },
  ]);
});

test('the settings load', async () => {
  const app = await launchVersion1();

  expect(app.settings.getState().settings).toMatchObject(JSON.parse(STORED_VALUES.settings));
});

test('the external backup directory loads', async () => {
  const { backupMirror } = await launchVersion1();

  await backupMirror.getState().loadMirror();

  expect(backupMirror.getState().mirror).toEqual(JSON.parse(STORED_VALUES.backupMirror));
});

test('the widget configuration loads', async () => {
  const { services } = await launchVersion1();

  const config = await createWidgetConfigStore(services.keyValueStore).readConfig('12');

  expect(config).toEqual(JSON.parse(STORED_VALUES['widgetConfig-12']));
});

test('the deleted branch can be restored', async () => {
  const app = await launchVersion1();

  await app.branchActions.restoreBranch(listDeletedBranches(app)[0]);

  expect(listRows(await restartStores(app)).slice(2)).toMatchObject([
    { title: 'Travel', depth: 0 },
    { title: 'Lisbon', depth: 1, body: 'Tram 28', keywordNames: ['Summer'] },
  ]);
});

test('the backup can be restored', async () => {
  const app = await launchVersion1();

  await app.imports.getState().restoreBackup(getBackups(app)[0].fileName);

  expect(listRows(app)).toMatchObject([{ title: 'Receipt', imageBytes: Uint8Array.of(4, 5, 6) }]);
});
