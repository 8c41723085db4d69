export interface Device {
  kind: 'phone' | 'browser';
  /** The device's own clock, in epoch milliseconds. It may be wrong. */
  now(): number;
  newId(): string;
  /** Only a hint: a request may fail while this says online, and succeed while it does not. */
  onNetworkChange(listener: (online: boolean) => void): () => void;
  copyText(text: string): Promise<void>;
  /** Absent in a browser, where the app lists the steps instead. */
  openSettings?: () => Promise<void>;
  buzz?: () => void;
  /** Browser only: requires confirmation before the page unloads. Returns a function that removes the guard. */
  addUnloadGuard?: () => () => void;
  /**
   * In a browser: takes the keyboard's focus into a screen that came into view, to where it last was there.
   * Gives the function to call when the screen leaves.
   */
  holdFocus?: (screen: unknown) => (() => void) | undefined;
}

export interface FileContent {
  filename: string;
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface Files {
  /** A download in a browser, the share sheet on a phone. */
  handOver(file: FileContent): Promise<void>;
}
