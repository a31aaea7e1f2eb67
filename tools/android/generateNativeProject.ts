import { cpSync, existsSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { runExpo } from '../support/runExpo';

/** `expo prebuild` writes into its project directory, so it runs on a copy of these. */
const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'firebase.json',
  'modules',
  'package.json',
  'plugins',
  'react-native.config.js',
];

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

export interface NativeProject {
  readonly hasFirebaseFile: boolean;
  readonly appManifestXml: string;
  /** `null` if the file was not generated. */
  readonly dataExtractionRulesXml: string | null;
  readonly libraries: readonly NativeLibrary[];
}

interface NativeLibrary {
  readonly packageName: string;
  /** `null` if the library has no manifest. */
  readonly manifestXml: string | null;
}

interface GradleProject {
  readonly sourceDir: string;
}

interface ExpoAutolinkingOutput {
  readonly modules: readonly { packageName: string; projects?: readonly GradleProject[] }[];
}

interface ReactNativeAutolinkingOutput {
  readonly dependencies: Record<string, { platforms: { android?: GradleProject | null } }>;
}

/** Runs `expo prebuild` in a temporary directory, and returns what the checks read from it. */
export function generateNativeProject(
  repositoryDirectory: string,
  hasFirebaseFile: boolean,
): NativeProject {
  const projectDirectory = createTemporaryDirectory();
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(repositoryDirectory, name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(join(repositoryDirectory, 'node_modules'), join(projectDirectory, 'node_modules'));
  if (hasFirebaseFile) {
    // Prebuild only copies the file. Gradle is the first to read it.
    writeFileSync(join(projectDirectory, 'google-services.json'), '{}');
  }
  runExpo('expo', ['prebuild', '--no-install', '--platform', 'android'], projectDirectory);

  const appDirectory = join(projectDirectory, 'android/app');
  return {
    hasFirebaseFile,
    appManifestXml: readFileSync(join(appDirectory, MANIFEST_PATH), 'utf8'),
    dataExtractionRulesXml: readOptionalFile(
      join(appDirectory, 'src/main/res/xml/data_extraction_rules.xml'),
    ),
    libraries: listAutolinkedLibraries(projectDirectory),
  };
}

function listAutolinkedLibraries(projectDirectory: string): NativeLibrary[] {
  function runAutolinking(subcommand: string): unknown {
    const args = [subcommand, '--platform', 'android', '--json'];
    return JSON.parse(runExpo('expo-modules-autolinking', args, projectDirectory));
  }

  const { modules } = runAutolinking('resolve') as ExpoAutolinkingOutput;
  const { dependencies } = runAutolinking('react-native-config') as ReactNativeAutolinkingOutput;
  return [
    ...modules.flatMap(({ packageName, projects = [] }) =>
      projects.map((project) => readLibrary(packageName, project)),
    ),
    ...Object.entries(dependencies).flatMap(([packageName, { platforms }]) =>
      platforms.android ? [readLibrary(packageName, platforms.android)] : [],
    ),
  ];
}

function readLibrary(packageName: string, { sourceDir }: GradleProject): NativeLibrary {
  return { packageName, manifestXml: readOptionalFile(join(sourceDir, MANIFEST_PATH)) };
}

function readOptionalFile(path: string): string | null {
  return existsSync(path) ? readFileSync(path, 'utf8') : null;
}
