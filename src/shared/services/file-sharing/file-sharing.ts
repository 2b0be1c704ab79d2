interface SharedFile {
  name: string;
  text: string;
  mimeType: string;
  /** Apple's name for the same type. */
  uti: string;
}

export interface FileSharing {
  /** Offers the file in the phone's share sheet. */
  share: (file: SharedFile) => Promise<void>;
  /** The receiving app may read a file after the sheet has closed, so it stays until this call. */
  removeFiles: () => void;
}
