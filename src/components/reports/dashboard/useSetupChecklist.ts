import { useStoredValue } from '../../../hooks/common/useStoredValue';
import { useRefetchOnFocus } from '../../../hooks/navigation/useRefetchOnFocus';
import { useRootNavigation } from '../../../hooks/navigation/useRootNavigation';
import { useSetupProgress } from '../../../hooks/queries/dashboard';
import { useSelectedBranch } from '../../../hooks/queries/selectedBranch';

export interface SetupStep {
  name: 'branch' | 'service' | 'staff' | 'code';
  isComplete: boolean;
  /** Undefined while the step depends on an incomplete one. */
  openStep: (() => void) | undefined;
}

interface SetupChecklist {
  steps: SetupStep[];
  /** Defined once the salon can take customers. An owner who works alone never invites staff. */
  hideChecklist: (() => void) | undefined;
}

/** Returns a new salon's first steps, or null once they are complete or hidden. */
export function useSetupChecklist(): SetupChecklist | null {
  const navigation = useRootNavigation();
  const { branch } = useSelectedBranch();
  const progressQuery = useSetupProgress();
  const [hasOpenedCode = false, setHasOpenedCode] = useStoredValue<boolean>('hasOpenedQueueCode');
  const [isHidden, setIsHidden] = useStoredValue<boolean>('isSetupChecklistHidden');
  useRefetchOnFocus(progressQuery);
  if (!progressQuery.data) return null;

  const openCode = (branchId: string) => {
    setHasOpenedCode(true);
    navigation.navigate('BranchCode', { branchId });
  };
  const { hasBranch, hasService, hasInvitedStaff, hasTicket } = progressQuery.data;
  const steps: SetupStep[] = [
    {
      name: 'branch',
      isComplete: hasBranch,
      openStep: () => navigation.navigate('BranchForm', {}),
    },
    {
      name: 'service',
      isComplete: hasService,
      openStep: () => navigation.navigate('ServiceForm', {}),
    },
    {
      name: 'staff',
      isComplete: hasInvitedStaff,
      openStep: () => navigation.navigate('InviteStaff'),
    },
    {
      name: 'code',
      isComplete: hasTicket || hasOpenedCode,
      openStep: branch && (() => openCode(branch.id)),
    },
  ];

  const canHide = hasBranch && hasService;
  if ((canHide && isHidden) || steps.every((step) => step.isComplete)) return null;
  return { steps, hideChecklist: canHide ? () => setIsHidden(true) : undefined };
}
