// sharp drops metadata only by encoding the picture again, which costs quality and most of a clock-in's time.

const MARKER = 0xff;
const START_OF_IMAGE = Buffer.from([MARKER, 0xd8]);
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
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

/** The same picture without metadata or trailing bytes. Null unless it is laid out as a JPEG, to its end. */
export function stripJpeg(jpeg: Buffer): Buffer | null {
  if (!jpeg.subarray(0, 2).equals(START_OF_IMAGE)) return null;
  const kept: Buffer[] = [START_OF_IMAGE];
  let at = 2;
  for (let segments = 0; segments < MOST_SEGMENTS && jpeg[at] === MARKER; segments++) {
    while (jpeg[at + 1] === MARKER) at++;
    const kind = jpeg[at + 1];
    if (kind === END_OF_IMAGE) return Buffer.concat([...kept, jpeg.subarray(at, at + 2)]);
    if (kind === undefined || at + 4 > jpeg.length) return null;

    const length = jpeg.readUInt16BE(at + 2);
    const end = kind === START_OF_SCAN ? endOfScan(jpeg, at + 2 + length) : at + 2 + length;
    if (!isMetadata(kind, length)) kept.push(jpeg.subarray(at, end));
    at = end;
  }
  return null;
}
