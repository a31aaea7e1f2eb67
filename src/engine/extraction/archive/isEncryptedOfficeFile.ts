import type { FileSystem } from '../../../ports/FileSystem';

/** The header of an OLE compound file ([MS-CFB] 2.2). */
const OLE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1];
const HEADER_LENGTH = 512;
const MAJOR_VERSION_OFFSET = 0x1a;
const DIRECTORY_SECTOR_OFFSET = 0x30;

const DIRECTORY_READ_LENGTH = 4096;
const BINARY_FORMAT_STREAM_NAME = /WordDocument|[01]Table|Workbook|Book|PowerPoint Document/;

/**
 * Office saves a password-protected document as an OLE container. A doc, xls or ppt file that was
 * renamed is one too, and is told apart by the names of its streams.
 */
export async function isEncryptedOfficeFile(
  fileSystem: FileSystem,
  path: string,
): Promise<boolean> {
  const header = await fileSystem.readBytes(path, 0, HEADER_LENGTH);
  if (
    header.length < HEADER_LENGTH ||
    OLE_SIGNATURE.some((byte, index) => header[index] !== byte)
  ) {
    return false;
  }
  const headerView = new DataView(header.buffer, header.byteOffset, header.length);
  // Version 4 has larger sectors than version 3, the only other one.
  const sectorLength = headerView.getUint16(MAJOR_VERSION_OFFSET, true) === 4 ? 4096 : 512;
  const directoryOffset = (headerView.getUint32(DIRECTORY_SECTOR_OFFSET, true) + 1) * sectorLength;
  const directory = await fileSystem.readBytes(path, directoryOffset, DIRECTORY_READ_LENGTH);
  // The names are ASCII in UTF-16, so dropping the zero bytes leaves them readable.
  const streamNames = String.fromCharCode(...directory.filter((byte) => byte !== 0));
  return streamNames.includes('EncryptedPackage') || !BINARY_FORMAT_STREAM_NAME.test(streamNames);
}
