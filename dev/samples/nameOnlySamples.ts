import { buildDocx } from '../../test/documents/buildDocx';
import { buildEncryptedOfficeFile } from '../../test/documents/buildOleFile';
import { buildEncryptedPdf, buildPdf } from '../../test/documents/buildPdf';
import type { SampleFile } from './SampleFile';

const buildScan = () => buildPdf(['']);
const buildMediaFile = () => new Uint8Array(180_000);
const buildTruncatedDocx = () => buildDocx(['Minutes of the spring meeting']).subarray(0, 400);

/** Files whose text cannot be read, one or more for each common reason. */
export const NAME_ONLY_SAMPLES: readonly SampleFile[] = [
  { path: 'Documents/Home/Floor plan scan.pdf', ageDays: 9, buildContent: buildScan },
  { path: 'Documents/Health/Vaccination card.pdf', ageDays: 120, buildContent: buildScan },
  { path: 'Download/Deposit slip scan.pdf', ageDays: 208, buildContent: buildScan },
  { path: 'Download/Tax return.pdf', ageDays: 38, buildContent: buildEncryptedPdf },
  { path: 'Documents/Money/Payslips.xlsx', ageDays: 130, buildContent: buildEncryptedOfficeFile },
  { path: 'Documents/Club/Club minutes draft.docx', ageDays: 85, buildContent: buildTruncatedDocx },
  { path: 'DCIM/Camera/IMG_4021.jpg', ageDays: 3, buildContent: buildMediaFile },
  { path: 'Pictures/Heron Lake at dawn.jpg', ageDays: 140, buildContent: buildMediaFile },
  { path: 'Music/Choir rehearsal.m4a', ageDays: 98, buildContent: buildMediaFile },
  { path: 'Download/Old backups/Phone backup.zip', ageDays: 720, buildContent: buildMediaFile },
];
