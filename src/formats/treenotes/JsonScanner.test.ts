import { createByteReader } from '../../../test/support/formats/createByteReader';
import { BUFFER_BYTES, JsonScanner } from './JsonScanner';

const ELEMENTS = [{ 'a\\': ['"},\\\\"', -1.5e3] }, '\ufeff日😀\ud83d\\', null, [], '"'];

async function readElements(json) {
  const scanner = new JsonScanner({
    reader: createByteReader(new TextEncoder().encode(json)),
    slicer: { isSliceOver: () => false },
    onProgress: () => {},
  });
  const elements = [];
  await scanner.readArray((element) => elements.push(element));
  return elements;
}

test('values are the same wherever a buffer boundary splits them', async () => {
  const json = JSON.stringify(ELEMENTS);
  const paddedSources = Array.from(
    { length: Buffer.byteLength(json) },
    (_, splitOffset) => ' '.repeat(BUFFER_BYTES - splitOffset) + json,
  );

  const results = await Promise.all(paddedSources.map(readElements));

  expect(results).toEqual(paddedSources.map(() => ELEMENTS));
});

test.each(['[1,]', '[,1]', '[1 2]', '[{"a":1]]', '["a":1]'])(
  '%s is rejected as invalid JSON',
  async (json) => {
    await expect(readElements(json)).rejects.toThrow('isn’t valid JSON');
  },
);
