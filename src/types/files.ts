/** A value that `FormData.append` accepts. On a phone it is a `{ uri, name, type }` object. */
export type UploadPart = Blob;

export interface LocalFile {
  uri: string;
  name: string;
  uploadPart: UploadPart;
}

export interface PhotoPicker {
  /** Resolves with a JPEG, or null when the user cancels. */
  pickPhoto(): Promise<LocalFile | null>;
}

export interface PickedDocument extends LocalFile {
  sizeBytes: number | undefined;
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface FileSharer {
  shareXlsx(fileName: string, content: Uint8Array<ArrayBuffer>): Promise<void>;
}

export interface Printer {
  printHtml(html: string): Promise<void>;
  /** Renders `html` to a PDF and opens the share sheet. */
  sharePdf(fileName: string, html: string): Promise<void>;
}
