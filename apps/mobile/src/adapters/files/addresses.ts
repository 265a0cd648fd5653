/** Ports speak in `file://` addresses, which are percent-encoded. The file library takes plain paths. */
export function uriOf(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

export function pathOf(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/+/, '/'));
}

/** 60 characters of up to four bytes, and an extension, fit a file system's 255 bytes. */
const MAX_STEM_CHARACTERS = 60;

/** A name made from the user's own title, as one visible file that any receiver can store. */
export function safeFileName(name: string): string {
  const [, stem = '', extension = ''] = /^([\s\S]*?)(\.[a-z0-9]{1,8})?$/i.exec(name)!;
  const characters = Array.from(stem, (character) => (isSafe(character) ? character : '_'));
  const safeStem = characters
    .slice(0, MAX_STEM_CHARACTERS)
    .join('')
    .replace(/^[.\s]+/, '')
    .trim();
  return (safeStem || '_') + extension;
}

function isSafe(character: string): boolean {
  const halfOfAPair = character.length === 1 && character >= '\ud800' && character <= '\udfff';
  return character >= ' ' && !halfOfAPair && !'/\\:*?"<>|'.includes(character);
}
