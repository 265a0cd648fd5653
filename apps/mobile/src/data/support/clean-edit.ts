/** Drops fields left `undefined`, and the NUL characters that pasted text can hold and no database takes. */
export function cleanEdit<Edit extends object>(edit: Edit): Edit {
  return Object.fromEntries(
    Object.entries(edit)
      .filter(([, value]) => value !== undefined)
      .map(([field, value]) => [field, typeof value === 'string' ? value.replaceAll('\0', '') : value]),
  ) as Edit;
}
