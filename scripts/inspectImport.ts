import { basename, resolve } from 'node:path';
import { readImportFile } from '../src/formats/readImportFile';
import { openFileReader } from './openFileReader';

// Fixed, so that notes without dates print the same on every run.
const IMPORTED_AT = new Date(0).toISOString();

async function inspectImport(path: string): Promise<void> {
  const reader = openFileReader(path);
  let stagedImageCount = 0;
  try {
    const { nodes, keywords, nodeKeywords, imageCount, warnings } = await readImportFile({
      fileName: basename(path),
      reader,
      isOwnBackup: false,
      importedAt: IMPORTED_AT,
      stageImage: () => {
        stagedImageCount += 1;
        return `image-${stagedImageCount}`;
      },
      slicer: { isSliceOver: () => false, yieldToUi: () => Promise.resolve() },
      onProgress: () => undefined,
    });
    console.log(JSON.stringify({ nodes, keywords, nodeKeywords, imageCount, warnings }, null, 2));
  } finally {
    reader.close();
  }
}

const [inputPath, ...extraArguments] = process.argv.slice(2);
if (inputPath === undefined || extraArguments.length > 0) {
  console.error('Usage: npm run -s inspect-import -- FILE');
  process.exitCode = 2;
} else {
  // npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
  inspectImport(resolve(String(process.env.INIT_CWD ?? '.'), inputPath)).catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
