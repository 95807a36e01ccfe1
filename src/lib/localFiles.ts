import type { LocalFile, UploadPart } from '../types/files';

export function createLocalFile(uri: string, name: string, mimeType: string): LocalFile {
  // React Native's FormData streams this descriptor from disk; the DOM types know only Blob.
  return { uri, name, uploadPart: { uri, name, type: mimeType } as unknown as UploadPart };
}
