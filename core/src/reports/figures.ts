/** Minutes are summed first and rounded once, here, to two decimals of an hour. */
export const toHours = (minutes: number): number => Math.round((minutes * 100) / 60) / 100;

export const onTimeRate = ({ completed, onTime }: { completed: number; onTime: number }): number | null =>
  completed === 0 ? null : onTime / completed;

export const totalOf = <Field extends string>(rows: Record<Field, number>[], field: Field): number =>
  rows.reduce((sum, row) => sum + row[field], 0);
