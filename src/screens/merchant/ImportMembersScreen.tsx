import { convertToApiError } from '../../api/ApiError';
import { FileStep } from '../../components/imports/FileStep';
import { ImportSteps } from '../../components/imports/ImportSteps';
import { usePickImportFile } from '../../hooks/imports';

export function ImportMembersScreen() {
  const { data: file, error, mutate: pickFile, isPending } = usePickImportFile();

  if (file) return <ImportSteps key={file.uri} file={file} onPickFile={pickFile} />;
  return (
    <FileStep
      isPicking={isPending}
      errorMessage={error ? convertToApiError(error).message : undefined}
      onPickFile={pickFile}
    />
  );
}
