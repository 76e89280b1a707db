/** A file outside the app's storage. Read it with `readImportFile`. */
export interface ExternalFile {
  uri: string;
  /** Empty if the provider reports none. */
  name: string;
  sizeBytes?: number;
}

export interface DocumentPicker {
  /** Resolves to an empty array if the user cancels. */
  pickFiles(options: {allowsMultiple: boolean}): Promise<ExternalFile[]>;
}
