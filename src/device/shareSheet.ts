/** Both methods also resolve if the user dismisses the sheet. */
export interface ShareSheet {
  /** Android's file provider covers only the caches directory. */
  shareFile(path: `caches/${string}`, mimeType: string): Promise<void>;
  shareLink(url: string, message: string): Promise<void>;
}
