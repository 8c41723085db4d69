// sharp drops metadata only by encoding the picture again, which costs quality and most of a clock-in's time.

const MARKER = 0xff;
const START_OF_IMAGE = Buffer.from([MARKER, 0xd8]);
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
/** The start-of-frame markers of baseline, extended and progressive JPEG. */
const START_OF_FRAME = [0xc0, 0xc1, 0xc2];
const FRAME_HEIGHT_OFFSET = 5;
const COMMENT = 0xfe;
const MOST_SEGMENTS = 1000;

/** At these lengths, the JFIF and Adobe headers say how to read the colours and nothing else. */
const COLOUR_HEADER_LENGTHS: Record<number, number> = { 0xe0: 16, 0xee: 14 };

function isMetadata(kind: number, length: number): boolean {
  const isApplicationData = kind >= 0xe0 && kind <= 0xef;
  return kind === COMMENT || (isApplicationData && COLOUR_HEADER_LENGTHS[kind] !== length);
}

/** Inside a scan, 0xff is followed by 0 or by one of eight restart codes. Anything else ends the scan. */
function endOfScan(jpeg: Buffer, from: number): number {
  for (let at = jpeg.indexOf(MARKER, from); at !== -1; at = jpeg.indexOf(MARKER, at + 1)) {
    const next = jpeg[at + 1] ?? 0;
    if (next !== 0 && next !== MARKER && (next < 0xd0 || next > 0xd7)) return at;
  }
  return jpeg.length;
}

export interface StrippedJpeg {
  bytes: Buffer;
  heightPx: number;
}

/** Removes metadata segments and trailing bytes. Returns null if the segment structure of `jpeg` is invalid. */
export function stripJpeg(jpeg: Buffer): StrippedJpeg | null {
  if (!jpeg.subarray(0, 2).equals(START_OF_IMAGE)) return null;
  const kept: Buffer[] = [START_OF_IMAGE];
  let heightPx = 0;
  let at = 2;
  for (let segments = 0; segments < MOST_SEGMENTS && jpeg[at] === MARKER; segments++) {
    while (jpeg[at + 1] === MARKER) at++;
    const kind = jpeg[at + 1];
    if (kind === END_OF_IMAGE)
      return { bytes: Buffer.concat([...kept, jpeg.subarray(at, at + 2)]), heightPx };
    if (kind === undefined || at + 4 > jpeg.length) return null;

    const length = jpeg.readUInt16BE(at + 2);
    const end = kind === START_OF_SCAN ? endOfScan(jpeg, at + 2 + length) : at + 2 + length;
    if (START_OF_FRAME.includes(kind) && at + FRAME_HEIGHT_OFFSET + 2 <= jpeg.length) {
      heightPx = jpeg.readUInt16BE(at + FRAME_HEIGHT_OFFSET);
    }
    if (!isMetadata(kind, length)) kept.push(jpeg.subarray(at, end));
    at = end;
  }
  return null;
}
