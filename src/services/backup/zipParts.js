// jszip holds a whole archive in memory, and a backup can be larger than a phone gives an app. So
// jszip only ever meets zips of one file, and this module joins them and splits them again.
// A zip is its files, a directory with a record for each, and an end record that finds the directory.

const END = { signature: 0x06054b50, length: 22, counts: [8, 10], size: 12, start: 16 };
const RECORD = { length: 46, tailLengths: [28, 30, 32], fileStart: 42 };
const MAX_COMMENT_LENGTH = 0xffff;
const IN_ZIP64_FIELD = 0xffffffff;

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const numberAt = (bytes, offset) => viewOf(bytes).getUint32(offset, true);
const lengthOf = (pieces) => pieces.reduce((total, piece) => total + piece.length, 0);

function concat(pieces) {
  const bytes = new Uint8Array(lengthOf(pieces));
  pieces.reduce((offset, piece) => (bytes.set(piece, offset), offset + piece.length), 0);
  return bytes;
}

function pointedAt(record, fileStart) {
  const copy = new Uint8Array(record);
  viewOf(copy).setUint32(RECORD.fileStart, fileStart, true);
  return copy;
}

function directoryOf(records, start) {
  const end = new Uint8Array(END.length);
  const view = viewOf(end);
  view.setUint32(0, END.signature, true);
  for (const offset of END.counts) view.setUint16(offset, records.length, true);
  view.setUint32(END.size, lengthOf(records), true);
  view.setUint32(END.start, start, true);
  return concat([...records, end]);
}

/** Writes one zip through `write(bytes)`, from the zips of one file that `add` is given. */
export function joinZips(write) {
  const records = [];
  let written = 0;
  return {
    add(zip) {
      const start = numberAt(zip, zip.length - END.length + END.start);
      write(zip.subarray(0, start));
      records.push(pointedAt(zip.subarray(start, -END.length), written));
      written += start;
    },
    finish: () => write(directoryOf(records, written)),
  };
}

function splitRecords(directory) {
  const view = viewOf(directory);
  const records = [];
  for (let start = 0; start < directory.length; start += records.at(-1).length) {
    const tails = RECORD.tailLengths.map((offset) => view.getUint16(start + offset, true));
    records.push(directory.subarray(start, start + RECORD.length + tails.reduce((a, b) => a + b)));
  }
  return records;
}

/** For `{ size, read(start, length) }`, a function for each of its files that gives it as a zip. */
export async function splitZip({ size, read }) {
  const tailStart = Math.max(0, size - END.length - MAX_COMMENT_LENGTH);
  const tail = await read(tailStart, size - tailStart);
  let end = tail.length - END.length;
  while (end >= 0 && numberAt(tail, end) !== END.signature) end -= 1;
  if (end < 0) throw new Error('no end record');

  const [start, length] = [END.start, END.size].map((offset) => numberAt(tail, end + offset));
  const isPlain = start + length === tailStart + end;
  const files = (isPlain ? splitRecords(await read(start, length)) : [])
    .map((record) => ({ record, start: numberAt(record, RECORD.fileStart) }))
    .sort((a, b) => a.start - b.start);
  // Zip64, which few tools write below 4 GB, goes to jszip whole.
  if (!isPlain || files.at(-1)?.start === IN_ZIP64_FIELD) return [() => read(0, size)];
  if (files.at(-1)?.start > start) throw new Error('a file lies past the directory');

  return files.map((file, index) => async () => {
    const bytes = await read(file.start, (files[index + 1]?.start ?? start) - file.start);
    return concat([bytes, directoryOf([pointedAt(file.record, 0)], bytes.length)]);
  });
}
