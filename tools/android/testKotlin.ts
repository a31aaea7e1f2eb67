/** `npm run test:kotlin`: compiles the Kotlin that does not import Android, and runs its tests. */

import { join } from 'node:path';

import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { REPOSITORY_DIRECTORY, runProcess } from '../support/runProcess';

const MODULE_DIRECTORY = join(REPOSITORY_DIRECTORY, 'modules/file-access');
const SOURCE_DIRECTORIES = [
  'android/src/main/java/app/filecontentsearch/fileaccess/jvm',
  'jvm-tests',
];

/** Android 11 has Java 8's file and stream methods, and lacks most later ones. */
const COMPILER_OPTIONS = ['-Xjdk-release=1.8', '-Werror', '-include-runtime'];

const jarPath = join(createTemporaryDirectory(), 'tests.jar');
runProcess('kotlinc', [...SOURCE_DIRECTORIES, ...COMPILER_OPTIONS, '-d', jarPath], {
  workingDirectory: MODULE_DIRECTORY,
});
// The JVM encodes file names in the locale's charset, and Android always uses UTF-8.
process.stdout.write(
  runProcess('java', ['-jar', jarPath], { environment: { LC_ALL: 'C.UTF-8' } }).stdout,
);
