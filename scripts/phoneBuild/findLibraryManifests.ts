import { existsSync } from 'node:fs';
import path from 'node:path';
import { runPackageCommand } from './runPackageCommand';

interface AndroidProject {
  readonly sourceDir: string;
}

interface ExpoModuleList {
  readonly modules: { readonly projects: AndroidProject[] }[];
}

interface ReactNativeConfig {
  readonly dependencies: Record<
    string,
    { readonly platforms: { readonly android: AndroidProject } }
  >;
}

// Some React Native libraries use the second file with current versions of the Gradle plugin.
const MANIFEST_PATHS = ['src/main/AndroidManifest.xml', 'src/main/AndroidManifestNew.xml'];

function queryAutolinking<Result>(command: string): Result {
  const json = runPackageCommand('expo-modules-autolinking', [
    command,
    '--platform',
    'android',
    '--json',
  ]);
  return JSON.parse(json) as Result;
}

/** Returns the manifest paths of the autolinked packages, not those of their Maven dependencies. */
export function findLibraryManifests(): string[] {
  const { modules } = queryAutolinking<ExpoModuleList>('resolve');
  const { dependencies } = queryAutolinking<ReactNativeConfig>('react-native-config');
  const projects = [
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return projects
    .flatMap(({ sourceDir }) =>
      MANIFEST_PATHS.map((manifestPath) => path.join(sourceDir, manifestPath)),
    )
    .filter((manifestPath) => existsSync(manifestPath));
}
