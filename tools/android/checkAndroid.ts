/** `npm run check:android`: checks the phone build offline, and without the Android SDK. */

import { REPOSITORY_DIRECTORY } from '../support/runProcess';
import { exportBundle } from './exportBundle';
import { findBundleViolations } from './findBundleViolations';
import { findHermesViolations } from './findHermesViolations';
import { findProjectViolations } from './findProjectViolations';
import { generateNativeProject } from './generateNativeProject';

function reportViolations(checkName: string, violations: readonly string[]): void {
  console.log(`${violations.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const violation of violations) {
    console.log(`  ${violation}`);
    process.exitCode = 1;
  }
}

for (const hasFirebaseFile of [false, true]) {
  const project = generateNativeProject(REPOSITORY_DIRECTORY, hasFirebaseFile);
  reportViolations(
    `Native project: hasFirebaseFile=${String(hasFirebaseFile)}, libraryCount=${project.libraries.length}`,
    findProjectViolations(project),
  );
}

const sources = exportBundle(REPOSITORY_DIRECTORY);
reportViolations(
  `Release bundle: fileCount=${sources.length}`,
  findBundleViolations(sources.map(({ path }) => path)),
);

const appSources = sources.filter(({ path }) => /^src\/.*\.tsx?$/.test(path));
reportViolations(
  `Hermes globals: fileCount=${appSources.length}`,
  appSources.flatMap(findHermesViolations),
);
