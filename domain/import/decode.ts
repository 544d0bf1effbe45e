export const MOST_BYTES = 50_000_000;

export function requireSmallEnough(bytes: number): void {
  if (bytes > MOST_BYTES) {
    throw new Error(`The file is over ${MOST_BYTES / 1e6} MB. Split it, and import the parts in turn.`);
  }
}

const AS_CSV = 'Open it in a spreadsheet, and save it as “CSV UTF-8”.';
const FROM_NOVELWRITER = 'In novelWriter, open Tools → Writing Statistics, and save them as CSV.';

/** What writers choose by mistake, by how it begins. */
const OTHER_FILES: [RegExp, string][] = [
  [/^PK\x03\x04[^]*(\.xml|opendocument|\.iwa)/, `The file is a workbook or a document. ${AS_CSV}`],
  [
    /^PK\x03\x04/,
    'The file is a zip. Unzip it and choose the CSV inside. TrackBear’s is tallies/all-tallies.csv.',
  ],
  [
    /^\s*(\{\s*"|\[\s*[{[\]])/,
    `The file is JSON, not CSV. ${FROM_NOVELWRITER} From TrackBear, choose all-tallies.csv.`,
  ],
  [
    /^# +(Offset|Start Time +End Time)|<novelWriterXML/,
    `This is one of novelWriter’s own files. ${FROM_NOVELWRITER}`,
  ],
];

/** The file's text, or an error that says which file to choose instead. */
export function decode(bytes: Uint8Array): string {
  requireSmallEnough(bytes.length);
  const beginning = new TextDecoder().decode(bytes.subarray(0, 120));
  const other = OTHER_FILES.find(([pattern]) => pattern.test(beginning));
  if (other) throw new Error(other[1]);
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    if (!text.includes('\0')) return text;
  } catch {
    // The same advice serves.
  }
  throw new Error(`The file is not UTF-8 text. ${AS_CSV}`);
}
