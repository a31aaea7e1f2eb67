import { DomUtils, parseDocument } from 'htmlparser2';

import type { NativeProject } from './generateNativeProject';

/** docs/android.md explains each one. Any other belongs in app.config.ts's `blockedPermissions`. */
const ALLOWED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.MANAGE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];

const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

/** Returns a message for each rule that the generated Android project breaks. */
export function findProjectViolations(project: NativeProject): string[] {
  return [
    ...findPermissionViolations(project),
    ...findBackupViolations(project),
    ...findLinkingViolations(project),
  ];
}

function findPermissionViolations({ appManifestXml, libraries }: NativeProject): string[] {
  const blockedPermissions = listPermissions(appManifestXml)
    .filter(({ isRemoved }) => isRemoved)
    .map(({ name }) => name);

  return [{ packageName: 'app', manifestXml: appManifestXml }, ...libraries].flatMap(
    ({ packageName, manifestXml }) =>
      listPermissions(manifestXml ?? '')
        .filter(({ name, isRemoved }) => !isRemoved && !blockedPermissions.includes(name))
        .filter(({ name }) => !ALLOWED_PERMISSIONS.includes(name))
        .map(({ name }) => `Permission is not allowed: name=${name}, packageName=${packageName}`),
  );
}

function listPermissions(manifestXml: string) {
  return DomUtils.findAll(
    ({ name }) => name.startsWith('uses-permission'),
    parseXml(manifestXml),
  ).map(({ attribs }) => ({
    name: attribs['android:name'] ?? '',
    isRemoved: attribs['tools:node'] === 'remove',
  }));
}

function findBackupViolations({ appManifestXml, dataExtractionRulesXml }: NativeProject): string[] {
  const violations: string[] = [];
  const [application] = DomUtils.getElementsByTagName('application', parseXml(appManifestXml));
  const expectedAttributes = {
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  };
  for (const [name, expected] of Object.entries(expectedAttributes)) {
    if (application?.attribs[name] !== expected) {
      violations.push(`Backup is allowed: attribute=${name}, expected=${expected}`);
    }
  }
  for (const sectionName of ['cloud-backup', 'device-transfer']) {
    const sections = DomUtils.getElementsByTagName(
      sectionName,
      parseXml(dataExtractionRulesXml ?? ''),
    );
    const exclusions = DomUtils.getElementsByTagName('exclude', sections);
    if (!exclusions.some(({ attribs }) => attribs.domain === 'root' && attribs.path === '.')) {
      violations.push(
        `Data extraction rules do not exclude the app's data: section=${sectionName}`,
      );
    }
  }
  return violations;
}

function findLinkingViolations({ hasFirebaseFile, libraries }: NativeProject): string[] {
  const linkedPackages = libraries.map(({ packageName }) => packageName);
  return [
    { packageName: 'file-access', isExpected: true },
    ...FIREBASE_PACKAGES.map((packageName) => ({ packageName, isExpected: hasFirebaseFile })),
  ]
    .filter(({ packageName, isExpected }) => linkedPackages.includes(packageName) !== isExpected)
    .map(
      ({ packageName, isExpected }) =>
        `Library ${isExpected ? 'must' : 'must not'} be linked: packageName=${packageName}`,
    );
}

function parseXml(xml: string) {
  return parseDocument(xml, { xmlMode: true });
}
