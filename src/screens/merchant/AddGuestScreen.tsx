import { GuestForm } from '../../components/members/MemberForms';

export function AddGuestScreen() {
  return <GuestForm />;
}
