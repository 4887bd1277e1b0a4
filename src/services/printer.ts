export interface PrintJob {
  /** A self-contained page. Size its content relative to the page width, with no page margins. */
  html: string;
  pageWidthPt: number;
  pageHeightPt: number;
}

export interface Printer {
  /** Renders a PDF with the system's fonts, and returns the absolute URI of the temporary file. */
  printToPdf: (job: PrintJob) => Promise<string>;
}
