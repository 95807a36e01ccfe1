import { createContext, use } from 'react';

import type { EmploymentResponse } from '../api/generated';

export const EmploymentContext = createContext<EmploymentResponse | null>(null);

/** Returns the user's salon relationship. Available on screens whose access is 'staff'. */
export function useEmployment(): EmploymentResponse {
  const employment = use(EmploymentContext);
  if (!employment) throw new Error("useEmployment requires a screen with access 'staff'");
  return employment;
}
