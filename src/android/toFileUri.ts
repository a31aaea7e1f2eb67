/**
 * Encodes every reserved character. expo-file-system's own path joining leaves `[`, `]` and `|`
 * unencoded, which `java.net.URI` then rejects.
 */
export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}
