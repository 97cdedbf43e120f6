import { SAMPLE_PASSWORD } from '../../dev/samples/sampleNotes';
import { createTreeNode } from '../../src/domain/treeNode';
import {
  chooseFile,
  getControl,
  getField,
  openScenario,
  pressButtons,
  restartApp,
  selectMenuItem,
  setConditions,
  startDrag,
} from './pageActions';

// Each of these returns one step: a function that takes the page.
const tapButtons =
  (...names) =>
  (page) =>
    pressButtons(page, ...names);
const tapControl = (role, name) => (page) => getControl(page, name, role).click();
const tapMenu =
  (...names) =>
  (page) =>
    selectMenuItem(page, 'More options', ...names);
const fillField = (label, text) => (page) => getField(page, label).fill(text);
const simulateDevice = (conditions) => (page) => setConditions(page, conditions);
const waitForText = (text) => (page) => page.getByText(text).last().waitFor();
const importFile = (name, content) => (page) => chooseFile(page, 'Choose a file', name, content);

const OPEN_LISBON = tapButtons('Travel', 'Lisbon');
const OPEN_SETTINGS = tapMenu('Settings');
const SELECT_TWO = [
  OPEN_LISBON,
  tapMenu('Select'),
  tapControl('checkbox', 'Day plans'),
  tapControl('checkbox', 'Packing'),
];
const DELETE_TWO = [
  ...SELECT_TWO,
  tapButtons('Delete'),
  waitForText('Delete 5 items?'),
  tapButtons('Delete'),
];
const ENTER_WRONG_PASSWORD = [fillField('Password', 'nope'), tapButtons('Unlock')];
const LARGEST_FONT = [
  OPEN_SETTINGS,
  tapButtons('Font size'),
  tapControl('radio', '24'),
  restartApp,
];

const EXPORT_WITH_ORPHAN = JSON.stringify({
  format: 'treenotes',
  version: 1,
  exportedAt: '2027-01-06T21:14:00.000Z',
  nodes: [null, 'missing'].map((parentId, index) =>
    createTreeNode({ id: `note-${index}`, parentId, title: 'Old recipes' }),
  ),
  keywords: [],
  nodeKeywords: [],
  images: {},
});

function shareSampleImages(page) {
  return page.evaluate(() =>
    window.fakeDevice.shareContent([...window.fakeDevice.disk.filesByUri.values()].slice(0, 2)),
  );
}

function stallSecondCompression(page) {
  return page.evaluate(() => {
    const { imageCompressor } = window.fakeDevice.services;
    const { compressImage } = imageCompressor;
    imageCompressor.compressImage = (uri) => {
      imageCompressor.compressImage = () => new Promise(() => undefined);
      return compressImage(uri);
    };
  });
}

/** By name: the scenario, then the steps that reach the state. */
export const SCREEN_STATES = {
  'browser-root': ['sample'],
  'browser-folder': ['sample', OPEN_LISBON],
  'browser-drag': [
    'sample',
    OPEN_LISBON,
    (page) =>
      startDrag(
        page,
        getControl(page, 'Packing'),
        getControl(page, 'Guest house').getByText('family'),
      ),
  ],
  'browser-selection': ['sample', ...SELECT_TWO],
  'browser-delete': ['sample', ...SELECT_TWO, tapButtons('Delete')],
  'browser-undo': ['sample', ...DELETE_TWO],
  'browser-empty': ['fresh', tapButtons('Add')],
  'browser-empty-folder': ['sample', tapButtons('Travel', 'Wish list', 'More options')],
  'browser-new-folder': ['sample', (page) => selectMenuItem(page, 'Add', 'New folder')],
  'browser-outline': ['sample', OPEN_LISBON, tapMenu('Outline')],
  'browser-move': [
    'sample',
    OPEN_LISBON,
    tapMenu('This folder', 'Move'),
    tapButtons('Expand Lisbon'),
  ],
  'browser-move-search': [
    'sample',
    OPEN_LISBON,
    tapMenu('This folder', 'Move'),
    fillField('Search folders', 'w'),
  ],

  'editor-view': ['sample', OPEN_LISBON, tapButtons('Guest house')],
  'editor-new': ['fresh', tapButtons('New note')],
  'editor-voice': [
    'sample',
    tapButtons('Boiler service'),
    tapControl('switch', 'Voice input'),
    waitForText('warranty card'),
  ],
  'editor-voice-denied': [
    'sample',
    simulateDevice({ speechError: 'denied' }),
    tapButtons('Boiler service'),
    tapControl('switch', 'Voice input'),
  ],
  'editor-voice-offline': [
    'sample',
    simulateDevice({ speechError: 'offlineUnavailable' }),
    tapButtons('Groceries'),
    tapControl('switch', 'Voice input'),
  ],
  'editor-list': ['sample', tapButtons('Groceries')],
  'editor-properties': ['sample', tapButtons('Groceries', 'Properties')],
  'editor-keywords': ['sample', tapButtons('Boiler service', 'Keywords')],
  'editor-find': [
    'sample',
    OPEN_LISBON,
    tapButtons('Guest house'),
    tapMenu('Find in note'),
    fillField('Find in note', 'the'),
  ],
  'editor-storage-full': [
    'sample',
    simulateDevice({ isStorageFull: true }),
    tapButtons('Groceries'),
    tapControl('checkbox', 'Lemons'),
    waitForText('Storage is full'),
  ],
  'editor-title-limit': ['fresh', tapButtons('New note'), fillField('Title', 'a'.repeat(201))],
  'editor-share': ['sample', OPEN_LISBON, tapMenu('This folder', 'Share')],

  'style-colours': ['sample', tapButtons('Groceries', 'Colours')],
  'style-custom-colour': [
    'sample',
    tapButtons('Groceries', 'Colours'),
    tapControl('radio', 'Text: Custom'),
    fillField('Colour code', '#C0604A'),
  ],
  'style-icons': [
    'sample',
    tapButtons('Work'),
    tapMenu('Edit folder'),
    tapButtons('Icon or picture'),
  ],
  'style-icons-no-match': [
    'sample',
    tapButtons('Groceries', 'Icon or picture'),
    fillField('Search icons', 'zeppelin'),
  ],
  'style-camera-denied': [
    'sample',
    simulateDevice({ isCameraDenied: true }),
    tapButtons('Print for the hallway', 'Icon or picture', 'Camera'),
  ],
  'style-picture-viewer': ['sample', tapButtons('Print for the hallway', 'View picture')],

  'search-idle': ['sample', tapButtons('Search notes')],
  'search-results': ['sample', tapButtons('Search notes'), fillField('Search notes', 'lemon')],
  'search-keyword': ['sample', tapButtons('Travel'), tapControl('checkbox', 'family')],
  'search-no-match': [
    'sample',
    tapButtons('Search notes'),
    tapControl('checkbox', 'Has picture'),
    fillField('Search notes', 'zeppelin'),
  ],

  'settings-main': ['sample', OPEN_SETTINGS],
  'settings-font-size': ['sample', OPEN_SETTINGS, tapButtons('Font size')],
  'settings-default-colours': [
    'sample',
    OPEN_SETTINGS,
    tapButtons('Default note colours'),
    tapControl('radio', 'Background: Green'),
  ],
  'settings-lock-after': ['sample', OPEN_SETTINGS, tapButtons('Lock after')],
  'settings-keywords': ['sample', OPEN_SETTINGS, tapButtons('Keywords')],
  'settings-keywords-empty': ['fresh', OPEN_SETTINGS, tapButtons('Keywords')],
  'settings-deleted': ['sample', ...DELETE_TWO, OPEN_SETTINGS, tapButtons('Recently deleted')],
  'settings-deleted-empty': ['fresh', OPEN_SETTINGS, tapButtons('Recently deleted')],
  'settings-about': ['fresh', OPEN_SETTINGS, tapButtons('About Fernfold')],

  'data-backups': [
    'sample',
    OPEN_SETTINGS,
    tapButtons('Restore from backup', 'Back up now', 'Back up now'),
    waitForText('Backup saved'),
    simulateDevice({ isStorageFull: true }),
    tapButtons('Back up now'),
  ],
  'data-backups-empty': ['fresh', OPEN_SETTINGS, tapButtons('Restore from backup')],
  'data-export': ['sample', OPEN_SETTINGS, tapButtons('Export')],
  'data-import': ['fresh', tapButtons('Import from a file')],
  'data-import-review': [
    'sample',
    OPEN_SETTINGS,
    tapButtons('Import'),
    importFile('fernfold-2027-01-06.json', EXPORT_WITH_ORPHAN),
  ],
  'data-import-rejected': [
    'fresh',
    tapButtons('Import from a file'),
    importFile('notes.json', '{"format":"treenotes","version":2}'),
  ],
  'data-recovery': ['damaged'],
  'data-recovery-backups': ['damaged', tapButtons('Restore from backup', /items$/)],

  'capture-photos': ['sample', shareSampleImages, tapButtons('Expand Travel')],
  'capture-text': [
    'sample',
    (page) =>
      page.evaluate(() =>
        window.fakeDevice.shareContent(['Ten walks near Sintra https://example.com/walks']),
      ),
  ],
  'capture-progress': [
    'sample',
    stallSecondCompression,
    shareSampleImages,
    tapButtons('Root'),
    waitForText('50%'),
  ],

  'lock-screen': ['locked'],
  'lock-wrong-password': ['locked', ...ENTER_WRONG_PASSWORD],
  'lock-countdown': ['locked', ...Array(5).fill(ENTER_WRONG_PASSWORD).flat()],
  'lock-lost-credential': [
    'locked',
    (page) => page.evaluate(() => window.fakeDevice.services.credentialStore.removeCredential()),
    restartApp,
  ],
  'lock-set-password': [
    'sample',
    OPEN_SETTINGS,
    tapButtons('Password'),
    fillField('New password', 'abc'),
    tapButtons('Set password'),
  ],
  'lock-options': [
    'locked',
    fillField('Password', SAMPLE_PASSWORD),
    tapButtons('Unlock'),
    OPEN_SETTINGS,
    tapButtons('Password'),
  ],

  'edge-browser': ['edge-cases'],
  'edge-browser-largest-font': ['edge-cases', ...LARGEST_FONT],
  'edge-long-title': ['edge-cases', tapButtons(/^Everything/)],
  'edge-long-title-editing': ['edge-cases', ...LARGEST_FONT, tapButtons(/^Everything/, 'Edit')],
  'edge-long-note-editing': ['edge-cases', tapButtons('Longest note', 'Edit', 'Earlier text')],
  'edge-keywords': ['edge-cases', tapButtons(/^Everything/, 'Keywords')],
  'edge-arabic-list': ['edge-cases', ...LARGEST_FONT, tapButtons('قائمة التسوق')],
  'edge-custom-colours': ['edge-cases', tapButtons('Custom colours')],
  'edge-missing-picture': ['edge-cases', tapButtons('Missing picture')],
  'edge-depth': [
    'edge-cases',
    tapMenu('Outline'),
    fillField('Search notes', 'level 50'),
    tapButtons('Level 50'),
  ],
  'edge-depth-outline': [
    'edge-cases',
    tapMenu('Outline'),
    fillField('Search notes', 'level 50'),
    tapButtons('Level 50'),
    tapMenu('Outline'),
  ],
};

const ANIMATION_DURATION_MS = 600;

export async function openScreenState(page, stateName) {
  const [scenarioName, ...steps] = SCREEN_STATES[stateName];
  await page.clock.setSystemTime('2027-01-08T09:42:00Z');
  await openScenario(page, scenarioName);
  for (const runStep of steps) await runStep(page);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}
