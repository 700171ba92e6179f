/** Prints the HTML of the PDF that the app is exporting with Chromium, since its dialog would block. */
export async function printPdf(page, path) {
  const html = await page.locator('iframe').getAttribute('srcdoc', { timeout: 120_000 });
  const printer = await page.context().newPage();
  await printer.setContent(html);
  const bytes = await printer.pdf({ preferCSSPageSize: true, path });

  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number += 1) {
    const sheet = await pdf.getPage(number);
    const { items } = await sheet.getTextContent();
    const { fnArray, argsArray } = await sheet.getOperatorList();
    pages.push({
      millimetres: sheet.view.slice(2).map((points) => Math.round((points * 25.4) / 72)),
      text: items.map(({ str }) => str).join(''),
      images: argsArray
        .filter((_, index) => fnArray[index] === OPS.paintImageXObject)
        .map(([, width, height]) => ({ width, height })),
    });
  }
  return { printer, pages };
}

export async function exportPdf(page, app, path) {
  await app.press('More actions');
  await app.pickFromMenu('Export PDF');
  return printPdf(page, path);
}
