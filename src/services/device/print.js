import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { outboxFile, shareFile } from './outbox';

// In points. expo-print defaults to US Letter.
const A4 = { width: 595, height: 842 };
// iOS takes its margins from here, and Android from the page's own `@page` rule.
const MARGINS = { top: 57, right: 57, bottom: 57, left: 57 };

/** Renders the PDF, and resolves to a function that hands it to the user. */
export async function preparePdf(html, fileName) {
  const { uri } = await printToFileAsync({ html, ...A4, margins: MARGINS });
  const file = outboxFile(fileName);
  await new File(uri).move(file);
  return () => shareFile(file, 'application/pdf');
}
