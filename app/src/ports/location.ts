export interface Position {
  lat: number;
  lng: number;
  accuracyM: number | null;
  mockLocation: boolean;
}

export type PositionResult = Position | 'denied' | 'unavailable';

export interface Location {
  /** Asks for permission if need be, and reads a fresh position. */
  read(): Promise<PositionResult>;
  /** Reports each fresh position until it is stopped. Without `ask`, a permission not yet given is `denied`. */
  watch(listener: (result: PositionResult) => void, options: { ask: boolean }): () => void;
}
