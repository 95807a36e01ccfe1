import { useUserId } from './profile';
import { useEmployment } from '../contexts/EmploymentContext';

/** True for the owner, and for a cashier unless `customerId` is their own account. */
export function useIsCashierFor(customerId: string): boolean {
  const { isOwner, isCashier } = useEmployment();
  const isOwnAccount = useUserId() === customerId;
  return isOwner || (isCashier && !isOwnAccount);
}
