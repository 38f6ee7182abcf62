export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Reads the file. Check `sizeBytes` first. */
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  /** A safe file name with its extension. */
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  text: string;
}

export interface FileService {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
  readClipboardText(): Promise<string>;
}
