import { PageSizes, PDFDocument, PDFHexString, StandardFonts } from 'pdf-lib';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 56;

/**
 * Builds a PDF with one page per text. Long lines wrap, and about 48 lines fit on a page. An empty
 * text gives a page without a text layer, as in a scan. The font covers only Windows-1252.
 */
export async function buildPdf(pageTexts: readonly string[]): Promise<Uint8Array> {
  const document = await createDocument(pageTexts);
  return document.save();
}

/** Builds a PDF that a reader refuses to open without a password. No password opens it. */
export async function buildEncryptedPdf(): Promise<Uint8Array> {
  const document = await createDocument(['']);
  const { context } = document;
  const passwordHash = PDFHexString.of('ab'.repeat(32));
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: passwordHash, U: passwordHash }),
  );
  return document.save({ useObjectStreams: false });
}

async function createDocument(pageTexts: readonly string[]): Promise<PDFDocument> {
  const document = await PDFDocument.create({ updateMetadata: false });
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (const text of pageTexts) {
    document.addPage(PageSizes.A4).drawText(text, {
      font,
      size: 11,
      lineHeight: 15,
      x: MARGIN,
      y: PAGE_HEIGHT - MARGIN,
      maxWidth: PAGE_WIDTH - 2 * MARGIN,
    });
  }
  return document;
}
