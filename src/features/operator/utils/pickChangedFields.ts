function isEqualValue(first: unknown, second: unknown): boolean {
  if (typeof first !== 'object' || typeof second !== 'object' || !first || !second) {
    return first === second;
  }
  const secondValues = new Map(Object.entries(second));
  const firstEntries = Object.entries(first);
  return (
    firstEntries.length === secondValues.size &&
    firstEntries.every(([key, value]) => secondValues.get(key) === value)
  );
}

/**
 * The fields of `edited` that differ from `original`, comparing objects and arrays one level deep.
 * Sending only these keeps what another operator changed in the other fields meanwhile.
 */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in edited) {
    if (!isEqualValue(original[key], edited[key])) {
      changedFields[key] = edited[key];
    }
  }
  return changedFields;
}
