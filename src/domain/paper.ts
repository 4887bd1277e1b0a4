/** Portrait sizes. */
export const PAPER_SIZES = {
  a4: { pageWidthPt: 595, pageHeightPt: 842 },
  letter: { pageWidthPt: 612, pageHeightPt: 792 },
};

export type Paper = keyof typeof PAPER_SIZES;
