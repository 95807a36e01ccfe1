import { FileStep } from '../../components/members/imports/FileStep';
import { ImportSteps } from '../../components/members/imports/ImportSteps';
import { useImportFile } from '../../hooks/queries/imports';

export function ImportMembersScreen() {
  const { file, pickFile, isPicking } = useImportFile();
  if (!file) return <FileStep isPicking={isPicking} onPickFile={pickFile} />;
  return <ImportSteps key={file.uri} file={file} onPickFile={pickFile} />;
}
