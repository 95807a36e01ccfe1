import { FileStep } from '../../components/imports/FileStep';
import { ImportSteps } from '../../components/imports/ImportSteps';
import { useImportFile } from '../../hooks/imports';

export function ImportMembersScreen() {
  const { file, pickFile, isPicking } = useImportFile();
  if (!file) return <FileStep isPicking={isPicking} onPickFile={pickFile} />;
  return <ImportSteps key={file.uri} file={file} onPickFile={pickFile} />;
}
