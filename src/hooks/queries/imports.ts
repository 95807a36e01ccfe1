import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useShareExport } from './exports';
import { ApiError } from '../../api/ApiError';
import type { ImportOptions, ImportResponse } from '../../api/generated';
import { MAX_IMPORT_MEGABYTES } from '../../config/generatedLimits';
import { useDependencies } from '../../contexts/DependenciesContext';
import { useEmployment } from '../../contexts/EmploymentContext';
import { i18n } from '../../i18n';
import type { PickedDocument } from '../../types/files';
import { useAction } from '../common/useAction';
import { useIdempotentRequest } from '../common/useIdempotentRequest';
import { usePagedQuery } from '../common/usePagedQuery';

const MAX_FILE_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
const POLL_INTERVAL_MS = 500;
const HISTORY_PAGE_SIZE = 3;
const HISTORY_POLL_INTERVAL_MS = 10_000;
// The default timeouts are too short to send 10 MB over a mobile connection or undo 50,000 rows.
const SLOW_REQUEST_OPTIONS = { timeout: 120_000 };

function buildUpload(file: PickedDocument, options: ImportOptions) {
  return { file: file.uploadPart, options: JSON.stringify(options) };
}

/** A cancelled or refused choice keeps the previous `file`. */
export function useImportFile() {
  const [file, setFile] = useState<PickedDocument | null>(null);
  const { documentPicker } = useDependencies();
  const { runAction: pickFile, isPending: isPicking } = useAction(async () => {
    const pickedFile = await documentPicker.pickDocument();
    if (!pickedFile) return;
    if ((pickedFile.sizeBytes ?? 0) > MAX_FILE_BYTES) {
      throw new ApiError(
        'import_file_too_large',
        i18n.t('imports.start.tooLarge', { megabytes: MAX_IMPORT_MEGABYTES }),
      );
    }
    setFile(pickedFile);
  });
  return { file, pickFile, isPicking };
}

export function useShareImportTemplate() {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  const { runAction, isPending } = useShareExport();
  const shareTemplate = () => runAction((options) => api.getImportTemplate(salonId, options));
  return { shareTemplate, isPending };
}

export function useImportPreview(file: PickedDocument, options: ImportOptions) {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return useQuery({
    queryKey: ['importPreview', salonId, file, options],
    queryFn: ({ signal }) =>
      api.previewImport(salonId, buildUpload(file, options), { ...SLOW_REQUEST_OPTIONS, signal }),
    placeholderData: keepPreviousData,
    // Each request uploads the file, so only a change of options sends another.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useStartImport(file: PickedDocument) {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  const sendOnce = useIdempotentRequest();
  return useMutation({
    mutationFn: (options: ImportOptions) =>
      sendOnce(({ headers }) =>
        api.startImport(salonId, buildUpload(file, options), { ...SLOW_REQUEST_OPTIONS, headers }),
      ),
  });
}

function isImportRunning({ status }: ImportResponse): boolean {
  return status === 'reading' || status === 'saving';
}

/** Polls `startedImport` until it has ended. */
export function useImportProgress(startedImport: ImportResponse) {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return useQuery({
    queryKey: ['import', salonId, startedImport.id],
    queryFn: () => api.getImport(salonId, startedImport.id),
    initialData: startedImport,
    refetchInterval: ({ state: { data } }) => data && isImportRunning(data) && POLL_INTERVAL_MS,
  });
}

export function useImports() {
  const { api } = useDependencies();
  const { salonId } = useEmployment();
  return usePagedQuery({
    queryKey: ['imports', salonId],
    fetchPage: (cursor) => api.listImports(salonId, { cursor, limit: HISTORY_PAGE_SIZE }),
    refetchInterval: HISTORY_POLL_INTERVAL_MS,
  });
}

export function useUndoImport(importId: string) {
  const { api, queryClient } = useDependencies();
  const { salonId } = useEmployment();
  return useMutation({
    mutationFn: () => api.undoImport(salonId, importId, SLOW_REQUEST_OPTIONS),
    onSuccess: (memberImport) =>
      queryClient.setQueryData(['import', salonId, importId], memberImport),
  });
}
