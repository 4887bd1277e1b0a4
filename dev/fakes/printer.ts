import type { Printer, PrintJob } from '@/services/printer';

export interface FakePrinter extends Printer {
  printedJobs: PrintJob[];
}

/** `createPdfUri` stands in for the system's renderer. Browser tests render `printedJobs` to PDF. */
export function createFakePrinter(createPdfUri: (job: PrintJob) => string): FakePrinter {
  const printedJobs: PrintJob[] = [];
  return {
    printedJobs,
    printToPdf(job) {
      printedJobs.push(job);
      return Promise.resolve(createPdfUri(job));
    },
  };
}
