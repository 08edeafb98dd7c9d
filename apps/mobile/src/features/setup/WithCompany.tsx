import type { ReactNode } from 'react';
import { type Company, useCompany } from '@/data/company';
import { QueryView } from '@/ui';

export function WithCompany({ children }: { children: (company: Company) => ReactNode }) {
  return <QueryView query={useCompany()}>{children}</QueryView>;
}
