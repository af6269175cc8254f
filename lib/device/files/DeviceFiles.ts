import type { FileDetails } from '@/types/files';

/** A file that this device can read now. The `uri` may not outlive the app: `keep` makes a copy that does. */
export type LocalFile = FileDetails & { uri: string };

export type FileSource = 'file' | 'photo' | 'camera';

export type TransferRequest = {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(doneBytes: number, totalBytes: number): void;
};

/** Keys are paths such as `a/b/c`, under the same prefixes as the device's other storage. */
export type DeviceFiles = {
  /** Asks for the source's permission, if it needs one. Empty when that is denied or the user cancels. */
  pick(source: FileSource, options: { multiple: boolean }): Promise<LocalFile[]>;
  /** Removes the copies that picking leaves behind. Absent in a browser, which makes none. */
  clearPicked?(): Promise<void>;
  keep(key: string, file: LocalFile): Promise<void>;
  /** The `uri` of what was kept or downloaded under the key. */
  find(key: string): Promise<string | null>;
  /** Removes everything under a prefix that ends in a slash. */
  clear(prefix: string): Promise<void>;
  /** Posts the file as the form field `file`. Like `download`, it rejects only when no whole reply came. */
  upload(file: LocalFile, request: TransferRequest): Promise<{ status: number; text: string }>;
  /** Stores the reply under the key, but only a whole and successful one. */
  download(key: string, request: TransferRequest): Promise<{ status: number }>;
  /** Puts a copy where the user keeps files. False if they cancel. */
  save(file: LocalFile): Promise<boolean>;
  /** Opens the system's share sheet. Absent in a browser. */
  share?(file: LocalFile): Promise<void>;
};
