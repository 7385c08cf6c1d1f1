/** Returns the `values` that differ from `original`, so that a save keeps a colleague's edits. */
export function pickChangedFields<Values extends object>(
  values: Values,
  original: Partial<Record<keyof Values, unknown>>,
): Partial<Values> {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries) as Partial<Values>;
}
