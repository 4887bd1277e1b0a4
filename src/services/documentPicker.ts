export interface PickedFile {
  /** Absolute URI outside `FileStorage`, readable until the app exits. */
  uri: string;
  name: string;
  /** Null when the file's provider does not report a size. */
  byteLength: number | null;
}

export interface DocumentPicker {
  /** Returns the picked files, or an empty list when the user cancels. */
  pickFiles: (options: { allowsMultiple: boolean }) => Promise<PickedFile[]>;
}
