/** Only the fields that were changed, so that saving a form undoes nobody else's edit of the others. */
export const edited = <Values extends object>(before: NoInfer<Values>, values: Values): Partial<Values> =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== before[name as keyof Values]),
  ) as Partial<Values>;
