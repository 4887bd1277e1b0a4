export interface SharedFile {
  /** Absolute URI, from `FileStorage`. The recipient sees its last segment as the file name. */
  uri: string;
  mimeType: string;
}

/** The system share sheet. Close any `Sheet` first: on iOS it would cover the system's. */
export interface Sharing {
  shareFile: (file: SharedFile) => Promise<void>;
  shareText: (text: string) => Promise<void>;
}
