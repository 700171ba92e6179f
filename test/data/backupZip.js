import JSZip from 'jszip';
import { emptyData } from './rows';

/**
 * A backup, written from the format's description and not by the app's exporter.
 * `photos` maps file names to bytes.
 */
export function backupZip(
  tables,
  { photos = {}, manifest, folder = '', extras = {}, compression } = {},
) {
  const data = { ...emptyData(), ...tables };
  const counts = {
    events: data.events.length,
    notes: data.notes.length,
    attachments: data.attachments.length,
  };
  const zip = new JSZip();
  const exportedAt = '2027-01-05T18:30:00.000Z';
  zip.file(
    `${folder}manifest.json`,
    JSON.stringify({ format: 'backup', schemaVersion: 3, exportedAt, counts, ...manifest }),
  );
  zip.file(`${folder}data.json`, JSON.stringify(data));
  for (const [name, bytes] of Object.entries(photos)) zip.file(`${folder}photos/${name}`, bytes);
  for (const [name, bytes] of Object.entries(extras)) zip.file(name, bytes);
  return zip.generateAsync({ type: 'nodebuffer', compression });
}
