/** Drops fields left `undefined`, and the NUL characters that pasted text can hold and no database takes. */
export function cleanEdit<Edit extends object>(edit: Edit): Edit {
  return JSON.parse(
    JSON.stringify(edit, (_, value) => (typeof value === 'string' ? value.replaceAll('\0', '') : value)),
  );
}
