export interface Patch<Fields> {
  changes: Partial<Fields>;
  /** The changed fields' values when the form opened. The server uses them to detect a conflict. */
  expectedValues: Partial<Fields>;
}

/** Returns the fields of `edited` that differ from `original`, or null if none does. */
export function buildPatch<Fields extends object>(
  original: NoInfer<Fields>,
  edited: Fields,
): Patch<Fields> | null {
  const patch: Patch<Fields> = { changes: {}, expectedValues: {} };
  for (const name of Object.keys(edited) as (keyof Fields)[]) {
    if (JSON.stringify(edited[name]) !== JSON.stringify(original[name])) {
      patch.changes[name] = edited[name];
      patch.expectedValues[name] = original[name];
    }
  }
  return Object.keys(patch.changes).length > 0 ? patch : null;
}

export function toPatchBody<Fields>(
  patch: Patch<Fields>,
): Partial<Fields> & { expectedValues: Partial<Fields> } {
  return { ...patch.changes, expectedValues: patch.expectedValues };
}
