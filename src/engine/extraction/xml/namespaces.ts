/** Transitional and Strict OOXML use different URIs for the same vocabulary. */
function getOoxmlUris(area: string, vocabulary: string): string[] {
  return [
    `http://schemas.openxmlformats.org/${area}/2006/${vocabulary}`,
    `http://purl.oclc.org/ooxml/${area}/${vocabulary}`,
  ];
}

function getOdfUris(vocabulary: string): string[] {
  return [`urn:oasis:names:tc:opendocument:xmlns:${vocabulary}:1.0`];
}

const URIS_BY_PREFIX: Readonly<Record<string, readonly string[]>> = {
  a: getOoxmlUris('drawingml', 'main'),
  c: getOoxmlUris('drawingml', 'chart'),
  cx: ['http://schemas.microsoft.com/office/drawing/2014/chartex'],
  m: getOoxmlUris('officeDocument', 'math'),
  mc: ['http://schemas.openxmlformats.org/markup-compatibility/2006'],
  p: getOoxmlUris('presentationml', 'main'),
  r: getOoxmlUris('officeDocument', 'relationships'),
  rel: getOoxmlUris('package', 'relationships'),
  tc: ['http://schemas.microsoft.com/office/spreadsheetml/2018/threadedcomments'],
  v: ['urn:schemas-microsoft-com:vml'],
  w: getOoxmlUris('wordprocessingml', 'main'),
  w16se: ['http://schemas.microsoft.com/office/word/2015/wordml/symex'],
  wp: getOoxmlUris('drawingml', 'wordprocessingDrawing'),
  x: getOoxmlUris('spreadsheetml', 'main'),

  draw: getOdfUris('drawing'),
  form: getOdfUris('form'),
  manifest: [...getOdfUris('manifest'), 'http://openoffice.org/2001/manifest'],
  math: ['http://www.w3.org/1998/Math/MathML'],
  office: getOdfUris('office'),
  officeooo: ['http://openoffice.org/2009/office'],
  presentation: getOdfUris('presentation'),
  style: getOdfUris('style'),
  svg: getOdfUris('svg-compatible'),
  table: getOdfUris('table'),
  text: getOdfUris('text'),
  xlink: ['http://www.w3.org/1999/xlink'],
};

/** The prefix by which element rules name each namespace, whichever prefix a document uses. */
export const PREFIXES_BY_URI: Readonly<Record<string, string>> = Object.fromEntries(
  Object.entries(URIS_BY_PREFIX).flatMap(([prefix, uris]) => uris.map((uri) => [uri, prefix])),
);
