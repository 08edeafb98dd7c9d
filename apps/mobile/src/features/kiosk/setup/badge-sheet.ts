import qrcode from 'qrcode-generator';
import type { Company } from '@/data/company';
import { type IssuedBadge, issueBadges, type KeyHolder } from '@/data/kiosk/setup';
import { i18n } from '@/i18n';
import { saveFile } from '@/platform/save-file';

/** Each badge is the size of a bank card. */
const STYLE = `body{margin:8mm;font:11pt sans-serif;color:#000;background:#fff}
section{display:inline-flex;align-items:center;box-sizing:border-box;width:85.6mm;height:54mm;padding:3mm;
border:1px dashed #888;break-inside:avoid;vertical-align:top;overflow:hidden;overflow-wrap:anywhere}
svg{flex:none;width:42mm;height:42mm}h2{margin:1mm 0;font-size:13pt}p{margin:0}`;

const escaped = (text: string) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

function card(company: string, { name, employeeNumber, badge }: IssuedBadge): string {
  const code = qrcode(0, 'Q');
  code.addData(badge, 'Alphanumeric');
  code.make();
  const words = `<p>${escaped(company)}</p><h2>${escaped(name)}</h2><p>${escaped(employeeNumber ?? '')}</p>`;
  return `<section>${code.createSvgTag({ cellSize: 1, margin: 4, scalable: true })}<div>${words}</div></section>`;
}

/** Issues new badges, and saves them as a page to print and cut. */
export async function makeBadges(company: Company, holders: KeyHolder[]): Promise<void> {
  const membershipIds = holders.map(({ membershipId }) => membershipId);
  const { badges } = await issueBadges({ companyId: company.id, membershipIds });
  const head = `<!doctype html><meta charset="utf-8"><title>${escaped(i18n.t('kiosk:keys.sheet'))}</title>`;
  const page = `${head}<style>${STYLE}</style>${badges.map((badge) => card(company.name, badge)).join('')}`;
  await saveFile(new File([page], 'badges.html', { type: 'text/html' }));
}
