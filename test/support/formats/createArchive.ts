import { gzipSync } from 'node:zlib';
import { zipSync, type ZipOptions } from 'fflate';
import type { FileContent } from './importFile';

type Files = Readonly<Record<string, FileContent>>;

export function createZip(files: Files, options: ZipOptions = {}): Buffer {
  const entries = Object.entries(files).map(([path, content]) => [
    path,
    new Uint8Array(Buffer.from(content)),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), options));
}

export function createTarEntry(
  name: string,
  content: FileContent,
  typeFlag = '0',
  sizeBytes = Buffer.byteLength(content),
): Buffer {
  const header = Buffer.alloc(512);
  header.write(name, 0, 100);
  header.write(sizeBytes.toString(8).padStart(11, '0'), 124);
  header.write('14000000000', 136);
  header.write(`${' '.repeat(8)}${typeFlag}`, 148);
  header.write('ustar', 257);
  const checksum = header.reduce((sum, byte) => sum + byte, 0);
  header.write(`${checksum.toString(8).padStart(6, '0')}\0`, 148);
  const data = Buffer.from(content);
  return Buffer.concat([header, data], 512 + Math.ceil(data.length / 512) * 512);
}

export function compressTarEntries(entries: readonly Buffer[]): Buffer {
  return gzipSync(Buffer.concat([...entries, Buffer.alloc(1024)]));
}

export function createTgz(files: Files): Buffer {
  return compressTarEntries(
    Object.entries(files).map(([name, content]) => createTarEntry(name, content)),
  );
}
