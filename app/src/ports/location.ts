export interface Position {
  lat: number;
  lng: number;
  accuracyM: number | null;
  mockLocation: boolean;
}

export interface Location {
  /** Asks for permission if need be, and reads a fresh position. */
  read(): Promise<Position | 'denied' | 'unavailable'>;
}
