import type {
  DocumentPicker,
  FileSharer,
  PhotoPicker,
  PickedDocument,
  Printer,
} from '../../src/types/files';

function pickFile(accept: string): Promise<PickedDocument | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  return new Promise((resolve) => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              uri: URL.createObjectURL(file),
              name: file.name,
              uploadPart: file,
              sizeBytes: file.size,
            }
          : null,
      );
    };
    input.click();
  });
}

export const browserPhotoPicker: PhotoPicker = {
  pickPhoto: () => pickFile('image/jpeg,image/png'),
};

export const browserDocumentPicker: DocumentPicker = { pickDocument: () => pickFile('') };

export const browserFileSharer: FileSharer = {
  async shareXlsx(fileName, content) {
    const href = URL.createObjectURL(new Blob([content]));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};

async function openHtml(html: string) {
  open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

export const browserPrinter: Printer = {
  printHtml: openHtml,
  sharePdf: (_fileName, html) => openHtml(html),
};
