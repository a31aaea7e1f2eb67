/** A part name is a path inside an archive, without a leading slash. */

import { isAscii } from '../../analysis/foldText';

/** Returns a key that is equal for all spellings of a part name. */
export function getPartKey(partName: string): string {
  const path = decodePercentEncoding(partName).replaceAll('\\', '/').toLowerCase();
  const key = path.startsWith('/') ? path.slice(1) : path;
  // An archive that was zipped on macOS has decomposed accents in its entry names.
  return isAscii(key) ? key : key.normalize('NFC');
}

/** Resolves a relative or absolute URI reference found in `sourcePartName`, without its fragment. */
export function resolvePartName(sourcePartName: string, reference: string): string {
  const path = reference.replace(/#.*/, '').replaceAll('\\', '/');
  if (path === '') {
    return sourcePartName;
  }
  const segments = path.startsWith('/') ? [] : sourcePartName.split('/').slice(0, -1);
  for (const segment of path.split('/')) {
    if (segment === '..') {
      segments.pop();
    } else if (segment !== '.' && segment !== '') {
      segments.push(segment);
    }
  }
  return segments.join('/');
}

function decodePercentEncoding(partName: string): string {
  try {
    return partName.includes('%') ? decodeURIComponent(partName) : partName;
  } catch {
    // The percent sign is literal, as in `100%.xhtml`.
    return partName;
  }
}
