import { t } from '../../locales';

// File systems allow 255 bytes, and some receivers add to the name.
const MAX_STEM_BYTES = 180;
const INVALID = /[\u0000-\u001f\u007f/\\:*?"<>|\u202a-\u202e\u2066-\u2069]/g;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;
const RESERVED_ON_WINDOWS = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

const trimEdges = (text) => text.replace(/^[\s.]+|[\s.]+$/g, '');

/** A name that every system accepts, made from a note's title. */
export function fileNameFor(title, extension) {
  const encoder = new TextEncoder();
  let stem = '';
  for (const character of trimEdges(
    title.replace(/\s/g, ' ').replace(INVALID, '').replace(/ +/g, ' '),
  )) {
    if (encoder.encode(stem + character).length > MAX_STEM_BYTES) break;
    if (!LONE_SURROGATE.test(character)) stem += character;
  }
  stem = trimEdges(stem) || t('sharing.untitled');
  return `${RESERVED_ON_WINDOWS.test(stem) ? `${stem}_` : stem}.${extension}`;
}
