const SECTOR_LENGTH = 512;
const DIRECTORY_ENTRY_LENGTH = 128;

/** Builds what Office saves for a password-protected docx, xlsx or pptx, without the streams' data. */
export function buildEncryptedOfficeFile(): Uint8Array {
  return buildOleFile(['EncryptionInfo', 'EncryptedPackage']);
}

/** Builds the header and the first directory sector of an OLE container: up to three streams. */
export function buildOleFile(streamNames: readonly string[]): Uint8Array {
  const bytes = Buffer.alloc(2 * SECTOR_LENGTH);
  bytes.write('d0cf11e0a1b11ae1', 0, 'hex');
  // Version 3.62, little-endian, 512-byte sectors. The directory is sector 0.
  bytes.write('3e000300feff0900', 0x18, 'hex');
  ['Root Entry', ...streamNames].forEach((name, index) => {
    bytes.write(name, SECTOR_LENGTH + index * DIRECTORY_ENTRY_LENGTH, 'utf16le');
  });
  return bytes;
}
