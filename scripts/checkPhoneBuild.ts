import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidPermissions } from './phoneBuild/checkAndroidPermissions';
import { checkAndroidProject } from './phoneBuild/checkAndroidProject';
import { checkBundles } from './phoneBuild/checkBundles';
import { checkIosProject } from './phoneBuild/checkIosProject';
import { generateNativeProjects } from './phoneBuild/generateNativeProjects';

/** Checks what can be checked without a native toolchain. Run it from the repository root. */
async function checkPhoneBuild(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'fernfold-phone-build-'));
  try {
    generateNativeProjects(outputDirectory);
    const androidSourceDirectory = path.join(outputDirectory, 'android/app/src');
    await checkAndroidProject(androidSourceDirectory);
    await checkAndroidPermissions(androidSourceDirectory);
    checkIosProject(path.join(outputDirectory, 'ios'));
    checkBundles(path.join(outputDirectory, 'dist'));
    console.log('The phone build checks passed.');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

void checkPhoneBuild();
