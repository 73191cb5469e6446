/** Only what the user changed, so that an edit doesn't overwrite what someone else changed meanwhile. */
export function changedFields<Values extends object>(
  before: Partial<Record<keyof Values, unknown>>,
  after: Values,
): Partial<Values> {
  const changed = Object.entries(after).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field as keyof Values]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
