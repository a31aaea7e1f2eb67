import { findProjectViolations } from './findProjectViolations';
import type { NativeProject } from './generateNativeProject';

const CAMERA_REQUEST = '<uses-permission android:name="android.permission.CAMERA"/>';
const CAMERA_REMOVAL =
  '<uses-permission android:name="android.permission.CAMERA" tools:node="remove"/>';
const RULES_ATTRIBUTE = 'android:dataExtractionRules="@xml/data_extraction_rules"';
const FILE_ACCESS_LIBRARY = { packageName: 'file-access', manifestXml: null };
const CAMERA_LIBRARY = {
  packageName: 'camera',
  manifestXml: `<manifest>${CAMERA_REQUEST}</manifest>`,
};

function buildManifest({
  permissionsXml = '',
  attributesXml = `android:allowBackup="false" ${RULES_ATTRIBUTE}`,
} = {}): string {
  return `<manifest>${permissionsXml}<application ${attributesXml}/></manifest>`;
}

function buildRules(sectionNames: readonly string[]): string {
  const sections = sectionNames.map(
    (name) => `<${name}><exclude domain="root" path="."/></${name}>`,
  );
  return `<data-extraction-rules>${sections.join('')}</data-extraction-rules>`;
}

function buildProject(overrides: Partial<NativeProject>): NativeProject {
  return {
    hasFirebaseFile: false,
    appManifestXml: buildManifest(),
    dataExtractionRulesXml: buildRules(['cloud-backup', 'device-transfer']),
    libraries: [FILE_ACCESS_LIBRARY],
    ...overrides,
  };
}

test('an allowed permission is accepted', () => {
  const permissionsXml = '<uses-permission android:name="android.permission.INTERNET"/>';
  const project = buildProject({ appManifestXml: buildManifest({ permissionsXml }) });

  expect(findProjectViolations(project)).toEqual([]);
});

test.each([CAMERA_REQUEST, '<uses-permission-sdk-23 android:name="android.permission.CAMERA"/>'])(
  "%s in the app's manifest is a violation",
  (permissionsXml) => {
    const project = buildProject({ appManifestXml: buildManifest({ permissionsXml }) });

    expect(findProjectViolations(project)).toEqual([expect.stringContaining('CAMERA')]);
  },
);

test("a library's unlisted permission is a violation", () => {
  const project = buildProject({ libraries: [FILE_ACCESS_LIBRARY, CAMERA_LIBRARY] });

  expect(findProjectViolations(project)).toEqual([expect.stringContaining('packageName=camera')]);
});

test("a library's permission is accepted when the app blocks it", () => {
  const project = buildProject({
    appManifestXml: buildManifest({ permissionsXml: CAMERA_REMOVAL }),
    libraries: [FILE_ACCESS_LIBRARY, CAMERA_LIBRARY],
  });

  expect(findProjectViolations(project)).toEqual([]);
});

test.each([
  { attributesXml: `android:allowBackup="true" ${RULES_ATTRIBUTE}`, expectedName: 'allowBackup' },
  { attributesXml: RULES_ATTRIBUTE, expectedName: 'allowBackup' },
  { attributesXml: 'android:allowBackup="false"', expectedName: 'dataExtractionRules' },
])('an application with $attributesXml allows backup', ({ attributesXml, expectedName }) => {
  const project = buildProject({ appManifestXml: buildManifest({ attributesXml }) });

  expect(findProjectViolations(project)).toEqual([expect.stringContaining(expectedName)]);
});

test('rules that allow a device transfer are a violation', () => {
  const project = buildProject({ dataExtractionRulesXml: buildRules(['cloud-backup']) });

  expect(findProjectViolations(project)).toEqual([expect.stringContaining('device-transfer')]);
});

test('an unlinked file-access module is a violation', () => {
  const project = buildProject({ libraries: [] });

  expect(findProjectViolations(project)).toEqual([expect.stringContaining('file-access')]);
});

test('linking Firebase without its configuration file is a violation', () => {
  const firebaseLibrary = { packageName: '@react-native-firebase/app', manifestXml: null };
  const project = buildProject({
    hasFirebaseFile: false,
    libraries: [FILE_ACCESS_LIBRARY, firebaseLibrary],
  });

  expect(findProjectViolations(project)).toEqual([expect.stringContaining('must not be linked')]);
});

test('not linking Firebase despite its configuration file is a violation', () => {
  const project = buildProject({ hasFirebaseFile: true, libraries: [FILE_ACCESS_LIBRARY] });

  expect(findProjectViolations(project)).toContainEqual(expect.stringContaining('crashlytics'));
});
