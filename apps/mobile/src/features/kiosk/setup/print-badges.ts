import type { Company } from '@/data/company';
import { issueBadges, type KeyHolder } from '@/data/kiosk/setup';
import { printCards } from '@/platform/print-cards';
import { drawQrCode } from '@/ui';

export const canPrint = printCards !== null;

/** Only a badge's digest is kept, so each printing makes new ones. */
export async function printBadges(company: Company, holders: KeyHolder[]): Promise<void> {
  const membershipIds = holders.map(({ membershipId }) => membershipId);
  const { badges } = await issueBadges({ companyId: company.id, membershipIds });
  printCards?.(
    badges.map(({ name, employeeNumber, badge }) => ({
      title: name,
      lines: employeeNumber ? [company.name, employeeNumber] : [company.name],
      code: drawQrCode(badge),
    })),
  );
}
