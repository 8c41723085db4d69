/** Returns the fields of `values` that differ from `initial`, so that a save keeps concurrent edits of the others. */
export const getChangedFields = <Values extends object>(
  initial: NoInfer<Values>,
  values: Values,
): Partial<Values> =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name as keyof Values]),
    ),
  ) as Partial<Values>;
