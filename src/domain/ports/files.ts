export interface ByteReader {
  /** An empty result means the end. */
  read(length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface TextWriter {
  /** Appends the text as UTF-8. */
  write(text: string): Promise<void>;
  close(): Promise<void>;
}

/** Paths are relative and use `/`. Writing makes the folders on the way. */
export interface Folder {
  /** An address that an image view or the share sheet can open. Null if the file is missing. */
  locate(path: string): Promise<string | null>;
  /** Zero if the file is missing. */
  size(path: string): Promise<number>;
  /** Of all the files below it. Zero if it is missing. */
  folderSize(path: string): Promise<number>;
  /** The names inside a folder; none if it is missing, or is a file. */
  list(path: string): Promise<string[]>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** Replaces a file that is there. */
  moveIn(sourceUri: string, path: string): Promise<void>;
  /** Replaces a file that is there, and gives the copy's address. */
  copyIn(sourceUri: string, path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  writeBase64(path: string, base64: string): Promise<void>;
  openReader(path: string): Promise<ByteReader>;
  openWriter(path: string): Promise<TextWriter>;
}

export interface Files {
  /** The system never clears this one. */
  kept: Folder;
  cache: Folder;
  /** Null when the system does not say. */
  freeBytes(): Promise<number | null>;
}

export interface PickedFile {
  /** Zero when the provider does not say. */
  size: number;
  /** Whether bringing it into the cache takes space. */
  needsCopy: boolean;
  bringIntoCache(path: string): Promise<void>;
}

/** The ways that a file enters or leaves the app. */
export interface FileExchange {
  /** Null when cancelled. */
  pick(): Promise<PickedFile | null>;
  /** Resolves alike whether or not the user sent the file anywhere. */
  share(uri: string, mimeType: string): Promise<void>;
  /** Several files in one share sheet. Absent in Expo Go. */
  shareMany?: (uris: string[], mimeType: string) => Promise<void>;
  /** Absent where the share sheet can save. False when cancelled. */
  saveToFolder?: (uri: string) => Promise<boolean>;
}
