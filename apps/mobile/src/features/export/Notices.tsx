import type { ExportNotice } from '@timekeeping/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import type { Export } from '@/data/exports';
import { useWorkspace } from '@/data/me';
import { translateSentence, useTranslation } from '@/i18n';
import { Banner } from '@/ui';
import { PayrollIdsDialog } from './setup/PayrollIds';

const FIXED_IN: Record<ExportNotice['reason'], 'members' | 'payroll-files' | null> = {
  no_company_code: 'payroll-files',
  no_pay_code: 'payroll-files',
  no_payroll_id: null,
  shared_payroll_id: 'members',
  unusable_payroll_id: 'members',
  no_employee_number: 'members',
  negative_hours: null,
  name_not_split: null,
  leave_columns: null,
  erased_left_out: null,
};

/** Why a file was refused, or what to check in it. */
export function Notices({ file, onLeave }: { file: Export; onLeave: () => void }) {
  const { t } = useTranslation('export');
  const isAdmin = useWorkspace().companyRole === 'admin';
  const [entering, setEntering] = useState(false);
  const enterIds = { label: t('ids.enter'), onPress: () => setEntering(true) };
  const banners = file.notices.map(({ reason, count, names }) => {
    const section = FIXED_IN[reason];
    const about = reason === 'no_pay_code' ? names.map(translateSentence) : names;
    const more = count > names.length ? [t('notice.more', { count: count - names.length })] : [];
    const action = section && {
      label: t(`open.${section}`),
      onPress() {
        onLeave();
        router.push(`/workspace/${section}`);
      },
    };
    return (
      <Banner
        key={reason}
        kind={file.status === 'failed' ? 'error' : 'caution'}
        title={t(`notice.${reason}.title`)}
        message={`${[...about, ...more].join(' · ')}\n${t(`notice.${reason}.advice`)}`}
        action={(isAdmin && (reason === 'no_payroll_id' ? enterIds : action)) || undefined}
      />
    );
  });
  return (
    <>
      {banners}
      {entering && <PayrollIdsDialog onClose={() => setEntering(false)} />}
    </>
  );
}
