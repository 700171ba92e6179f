export { default as JSZip } from 'jszip';
export { default as crc32 } from 'jszip/lib/crc32';
