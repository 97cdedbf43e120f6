/** Resolves "." and ".." without leaving the root, and accepts Windows separators. */
export function normalizePath(path: string): string {
  const segments: string[] = [];
  for (const segment of path.normalize('NFC').split(/[/\\]/)) {
    if (segment === '..') segments.pop();
    else if (segment !== '' && segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

/** The root directory is "". */
export function getDirectoryPath(path: string): string {
  return path.slice(0, Math.max(0, path.lastIndexOf('/')));
}

export function joinPath(directoryPath: string, name: string): string {
  return directoryPath === '' ? name : `${directoryPath}/${name}`;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

const EXTENSION = /\.([a-z\d]{1,8})$/i;

/** Lower case, without the dot, and "" when there is none. */
export function getExtension(path: string): string {
  return EXTENSION.exec(path)?.[1]?.toLowerCase() ?? '';
}

export function removeExtension(path: string): string {
  return path.replace(EXTENSION, '');
}
