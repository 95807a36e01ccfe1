import { useMutation } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Opens the photo picker and uploads the choice. Resolves with null when the user cancels. */
export function useAddBranchPhoto(branchId: string) {
  const { api, photoPicker } = useServices();
  return useMutation({
    mutationFn: async () => {
      const photo = await photoPicker.pickPhoto();
      if (!photo) return null;
      return api.addBranchPhoto(
        branchId,
        { file: photo.uploadPart },
        { timeout: UPLOAD_TIMEOUT_MS },
      );
    },
  });
}

export function useSetBranchCover(branchId: string, photoKey: string) {
  const { api } = useServices();
  return useMutation({ mutationFn: () => api.setBranchCover(branchId, photoKey) });
}

export function useRemoveBranchPhoto(branchId: string, photoKey: string) {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => api.removeBranchPhoto(branchId, photoKey),
    meta: { showsOwnError: true },
  });
}
