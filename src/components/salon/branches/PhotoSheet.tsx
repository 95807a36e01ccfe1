import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { BranchResponse } from '../../../api/generated';
import { useRemoveBranchPhoto, useSetBranchCover } from '../../../hooks/queries/branches';
import { showSuccessToast } from '../../../services/toasts';
import { RemovableItemSheet } from '../../forms/RemovableItemSheet';
import { SubmitButton } from '../../forms/SubmitButton';

interface PhotoSheetProps {
  branch: BranchResponse;
  photoKey: string;
  onClose: () => void;
}

export function PhotoSheet({
  branch,
  photoKey,
  onClose,
  children,
}: PropsWithChildren<PhotoSheetProps>) {
  const { t } = useTranslation();
  const setCover = useSetBranchCover(branch.id, photoKey);
  const removePhoto = useRemoveBranchPhoto(branch.id, photoKey);
  const isCover = branch.photos[0]?.key === photoKey;

  function reportResult(result: 'coverChanged' | 'removed') {
    onClose();
    showSuccessToast(t(`branches.photos.${result}`));
  }

  return (
    <RemovableItemSheet
      title={t(`branches.photos.${isCover ? 'cover' : 'photo'}`)}
      removal={removePhoto}
      confirmation={{
        title: t('branches.photos.removeTitle'),
        message: t('branches.photos.removeMessage'),
        confirmLabel: t('branches.photos.remove'),
      }}
      onRemoved={() => reportResult('removed')}
      onClose={onClose}
    >
      {children}
      {!isCover && (
        <SubmitButton
          label={t('branches.photos.makeCover')}
          isLoading={setCover.isPending}
          onPress={() =>
            setCover.mutate(undefined, { onSuccess: () => reportResult('coverChanged') })
          }
        />
      )}
    </RemovableItemSheet>
  );
}
