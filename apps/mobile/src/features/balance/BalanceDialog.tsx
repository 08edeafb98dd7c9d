import { BALANCE_WEEKS } from '@timekeeping/contract';
import { addDays } from '@timekeeping/rules';
import { useState } from 'react';
import { type Balance, useBalance } from '@/data/contract-hours';
import { useFormat, useTranslation } from '@/i18n';
import { Button, Dialog, Face, QueryView, Row, Stack, Text } from '@/ui';
import { signedMinutes } from '../explain/figures';
import { Line, Note } from '../explain/parts/part';

const WEEKS_IN_YEAR = 52;

export function BalanceDialog({ membershipId, onClose }: { membershipId: string; onClose: () => void }) {
  const { t } = useTranslation('warnings');
  const [weeks, setWeeks] = useState(BALANCE_WEEKS);
  const query = useBalance(membershipId, weeks);
  return (
    <Dialog title={t('balance.title')} subtitle={t('balance.formula')} width={560} onClose={onClose}>
      <QueryView query={query}>
        {({ balance }) =>
          balance && (
            <>
              {balance.weeks.length > 0 && (
                <Face rows>
                  {balance.weeks.map((week) => (
                    <Week key={week.from} week={week} />
                  ))}
                </Face>
              )}
              {balance.earlierMin !== null && (
                <>
                  <Line text={t('balance.earlier')} value={signedMinutes(balance.earlierMin)} />
                  <Button
                    label={t('balance.more')}
                    busy={query.isPlaceholderData}
                    onPress={() => setWeeks(weeks + WEEKS_IN_YEAR)}
                  />
                </>
              )}
              <Note>{t('balance.note')}</Note>
            </>
          )
        }
      </QueryView>
    </Dialog>
  );
}

function Week({ week }: { week: Balance['weeks'][number] }) {
  const { t } = useTranslation('warnings');
  const { duration, dateRange } = useFormat();
  const { from, openingMin, workedMin, paidLeaveMin, targetMin, excusedMin, balanceMin } = week;
  const terms = [
    t('balance.worked', { value: duration(workedMin) }),
    paidLeaveMin > 0 && `+ ${t('balance.leave', { value: duration(paidLeaveMin) })}`,
    `− ${t('balance.target', { value: duration(targetMin) })}`,
    openingMin !== 0 &&
      `${openingMin > 0 ? '+' : '−'} ${t('balance.opening', { value: duration(Math.abs(openingMin)) })}`,
    `=\u00a0${signedMinutes(openingMin + workedMin + paidLeaveMin - targetMin)}`,
  ];
  return (
    <Stack gap={2} padding={12}>
      <Row justify="space-between">
        <Text strong>{dateRange(from, addDays(from, 6))}</Text>
        <Text mono strong tone={balanceMin < 0 ? 'caution' : 'text'}>
          {signedMinutes(balanceMin)}
        </Text>
      </Row>
      <Note>{terms.filter(Boolean).join(' ')}</Note>
      {excusedMin > 0 && <Note>{t('balance.excused', { value: duration(excusedMin) })}</Note>}
    </Stack>
  );
}
