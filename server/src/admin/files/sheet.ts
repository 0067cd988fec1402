export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  /** Every cell as text. Empty rows are kept, so `rows[n]` is the spreadsheet's row `n + 1`. */
  rows: string[][];
}

/** Returns how many of a row's `cells` are headers of the record type that is being imported. */
export type HeaderCounter = (cells: string[]) => number;
