const BOUNDARY_PARAMETER = /boundary="?([^";\r\n]+)/i;
const HEADER_END = /\r?\n\r?\n/;
const HTML_CONTENT_TYPE = /^content-type:\s*text\/html/im;
const TRANSFER_ENCODING = /^content-transfer-encoding:\s*([\w-]+)/im;

const utf8Decoder = new TextDecoder();

/** Returns the first HTML part of a UTF-8 MHTML file, which "Export to Word" libraries embed. */
export function findMhtmlPage(mhtml: string): string {
  const boundary = BOUNDARY_PARAMETER.exec(mhtml)?.[1];
  for (const part of boundary === undefined ? [mhtml] : mhtml.split(`--${boundary}`)) {
    const [headers = ''] = part.split(HEADER_END, 1);
    if (HTML_CONTENT_TYPE.test(headers)) {
      return decodeBody(part.slice(headers.length), TRANSFER_ENCODING.exec(headers)?.[1]);
    }
  }
  return '';
}

function decodeBody(body: string, transferEncoding = ''): string {
  switch (transferEncoding.toLowerCase()) {
    case 'quoted-printable':
      return body.replace(/=\r?\n/g, '').replace(/(=[0-9A-F]{2})+/g, decodeHexEscapes);
    case 'base64':
      return utf8Decoder.decode(
        Uint8Array.from(atob(body.replace(/\s/g, '')), (byte) => byte.charCodeAt(0)),
      );
    default:
      return body;
  }
}

function decodeHexEscapes(escapes: string): string {
  const hexBytes = escapes.slice(1).split('=');
  return utf8Decoder.decode(Uint8Array.from(hexBytes, (hexByte) => parseInt(hexByte, 16)));
}
