/** Compares by code unit, which sorts ISO dates and instants chronologically. */
export const compareText = (a: string, b: string): number => Number(a > b) - Number(a < b);
