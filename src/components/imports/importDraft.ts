import type { ImportOptions, ImportPreviewResponse } from '../../api/generated';
import type { PickedDocument } from '../../types/files';

/** An import before its confirmation. */
export interface ImportDraft {
  file: PickedDocument;
  options: ImportOptions;
  preview: ImportPreviewResponse;
  /** True while `preview` still describes the previous `options`. */
  isUpdating: boolean;
  updateOptions: (changes: ImportOptions) => void;
}
