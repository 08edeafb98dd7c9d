import type { ContractTerms, Weekday } from '@timekeeping/rules';
import type { Json } from '../db/columns.ts';
import type { MemberKeys } from '../members/tables.ts';

export interface ContractHoursTables {
  /** They are the person's. The membership names the branch whose public holidays count. */
  contract_hours: MemberKeys & Omit<ContractTerms, 'weekdays'> & { weekdays: Json<Weekday[]> };
}
