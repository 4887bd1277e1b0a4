import { createFakePrinter, type FakePrinter } from '../fakes/printer';

/** A page cannot render a PDF, so this opens the print dialog and returns an empty file. */
export function createBrowserPrinter(): FakePrinter {
  return createFakePrinter(({ html }) => {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.srcdoc = html;
    frame.addEventListener('load', () => {
      if (!navigator.webdriver) frame.contentWindow?.print();
    });
    document.body.append(frame);
    return URL.createObjectURL(new Blob());
  });
}
