import { Directory, File, Paths } from 'expo-file-system';
import { createDeviceFileStore } from './createDeviceFileStore';
import { deviceExternalStorage } from './deviceExternalStorage';

// The JavaScript of expo-file-system runs here, over the in-memory native module that it ships.
const store = createDeviceFileStore(Paths.document);

function createSourceUri(bytes = Uint8Array.of(1, 2, 3)) {
  const file = new File(Paths.cache, 'source.bin');
  file.write(bytes);
  return file.uri;
}

function writeFile(path, ...chunks) {
  const writer = store.openWriter(path);
  for (const chunk of chunks) writer.writeBytes(Uint8Array.from(chunk));
  writer.close();
}

function readFile(path) {
  const reader = store.openReader(path);
  return [...reader.readBytes(0, reader.sizeBytes)];
}

afterEach(() => {
  jest.restoreAllMocks();
  for (const entry of Paths.document.list()) entry.delete();
});

describe('createDeviceFileStore', () => {
  test('getUri encodes each path segment', () => {
    expect(store.getUri('a b/5% [x]#?|.txt')).toBe(
      `${Paths.document.uri}a%20b/5%25%20%5Bx%5D%23%3F%7C.txt`,
    );
  });

  test('getUri rejects a path outside the root directory', () => {
    expect(() => store.getUri('images/../../x')).toThrow('".." segment');
  });

  test.each(['two words.txt', '100%.txt', '%20.txt', 'a#b?.txt', '笔记 [1].txt'])(
    'listFiles returns the name %s as it was written',
    (name) => {
      writeFile(`exports/${name}`, [1, 2]);

      expect(store.listFiles('exports')).toEqual([name]);
    },
  );

  test('listFiles omits subdirectories', () => {
    writeFile('outer/inner/file', [1]);

    expect(store.listFiles('outer')).toEqual([]);
  });

  test('listFiles treats a missing directory as empty', () => {
    expect(store.listFiles('missing')).toEqual([]);
  });

  test.each([
    ['file', 2],
    ['missing', 0],
  ])('getFileSize of %s is %d', (path, sizeBytes) => {
    writeFile('file', [1, 2]);

    expect(store.getFileSize(path)).toBe(sizeBytes);
  });

  test('a writer appends its chunks', () => {
    writeFile('file', [1], [2, 3]);

    expect(readFile('file')).toEqual([1, 2, 3]);
  });

  test('a writer truncates an existing file', () => {
    writeFile('file', [1, 2, 3]);

    writeFile('file', [9]);

    expect(readFile('file')).toEqual([9]);
  });

  test('a reader returns the bytes between offset and the end of the file', () => {
    writeFile('file', [1, 2, 3, 4]);

    expect([...store.openReader('file').readBytes(2, 10)]).toEqual([3, 4]);
  });

  describe.each(['copyFromUri', 'moveFromUri'])('%s', (method) => {
    test('creates the parent directory', async () => {
      await store[method](createSourceUri(), 'images/new.jpg');

      expect(readFile('images/new.jpg')).toEqual([1, 2, 3]);
    });

    test('rejects and keeps an existing file', async () => {
      writeFile('file', [9]);

      await expect(store[method](createSourceUri(), 'file')).rejects.toThrow('already exists');
      expect(readFile('file')).toEqual([9]);
    });
  });

  test('copyFromUri passes a content URI on unchanged', async () => {
    const contentUri = 'content://photos.provider/-1/content%3A%2F%2Fmedia%2F7/image%2Fjpeg';
    const copy = jest
      .spyOn(File.prototype, 'copy')
      .mockImplementation(async (file) => file.write('x'));

    await store.copyFromUri(contentUri, 'file');

    expect(copy.mock.contexts[0].uri).toBe(contentUri);
  });

  test('copyFromUri reads the source as a stream when the native copy is empty', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (file) => file.create());

    await store.copyFromUri(createSourceUri(), 'file');

    expect(readFile('file')).toEqual([1, 2, 3]);
  });

  test('a failed copyFromUri leaves no partial file', async () => {
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (file) => {
      file.write('partial');
      throw new Error('ENOSPC');
    });

    await expect(store.copyFromUri(createSourceUri(), 'file')).rejects.toThrow('ENOSPC');
    expect(store.hasFile('file')).toBe(false);
  });

  test.each([
    ['removeFile', 'images/file'],
    ['removeDirectory', 'images'],
  ])('%s removes %s', (method, path) => {
    writeFile('images/file', [1]);

    store[method](path);

    expect(store.hasFile('images/file')).toBe(false);
  });

  test.each(['removeFile', 'removeDirectory'])('%s accepts a missing path', (method) => {
    expect(() => store[method]('missing')).not.toThrow();
  });
});

describe('deviceExternalStorage', () => {
  const target = {
    directoryUri: Paths.document.uri,
    fileName: 'backup.json',
    mimeType: 'application/json',
  };

  test.each([
    ['primary%3ADocuments', 'Documents'],
    ['primary%3ADocuments%2FMy%20notes', 'My notes'],
  ])('pickDirectory names the tree %s "%s"', async (treeId, name) => {
    const uri = `content://documents.provider/tree/${treeId}/`;
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(new Directory(uri));

    expect(await deviceExternalStorage.pickDirectory()).toEqual({ uri, name });
  });

  test('pickDirectory resolves to null when the user cancels', async () => {
    const error = Object.assign(new Error(), { code: 'ERR_PICKER_CANCELLED' });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);

    expect(await deviceExternalStorage.pickDirectory()).toBeNull();
  });

  test('pickDirectory rethrows other errors', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('no activity'));

    await expect(deviceExternalStorage.pickDirectory()).rejects.toThrow('no activity');
  });

  test('copyFile copies a file of several chunks', async () => {
    const bytes = Buffer.alloc(2_500_000, 'abcdefg');

    const uri = await deviceExternalStorage.copyFile(createSourceUri(bytes), target);

    expect(bytes.equals(new File(uri).bytesSync())).toBe(true);
  });

  test('copyFile rejects and removes a copy that is incomplete', async () => {
    const sourceUri = createSourceUri();
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {});

    await expect(deviceExternalStorage.copyFile(sourceUri, target)).rejects.toThrow('expected 3');
    expect(Paths.document.list()).toEqual([]);
  });

  test('removeFile removes a copied file', async () => {
    const uri = await deviceExternalStorage.copyFile(createSourceUri(), target);

    deviceExternalStorage.removeFile(uri);

    expect(new File(uri).exists).toBe(false);
  });
});
