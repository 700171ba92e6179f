let frame = null;

/** Lays the page out in a hidden frame. The browser's print dialog saves it as a PDF. */
export async function preparePdf(html, fileName) {
  frame?.remove();
  frame = document.createElement('iframe');
  frame.title = fileName;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  return () => {
    // The dialog proposes the tab's title as the file's name.
    const { title } = document;
    document.title = fileName.replace(/\.pdf$/, '');
    frame.contentWindow.print();
    document.title = title;
  };
}
