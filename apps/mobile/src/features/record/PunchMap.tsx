import { useTranslation } from '@/i18n';
import { Face, type MapPin, MapView, Section } from '@/ui';
import { useDayTime } from './useDayTime';
import type { ShownDay } from './useShownDay';

export function PunchMap({ day }: { day: ShownDay }) {
  const { t } = useTranslation(['record', 'common']);
  const timeOf = useDayTime(day);
  const { record, punches, tiles } = day;
  const pins = punches.flatMap(({ id, type, at, state, fix }): MapPin[] => {
    const doubted = record?.punches.some(
      (punch) => punch.id === id && (punch.geofenceResult === 'outside' || punch.mocked),
    );
    // Breaks are mostly taken on the spot, and their pins would only hide the others.
    if (!fix || (type.startsWith('break') && !doubted)) return [];
    const label = t(state === 'voided' ? 'voidedPin' : 'pin', {
      type: t(`common:punchType.${type}`),
      time: timeOf(at),
    });
    return [{ ...fix, label, tone: state === 'voided' ? 'muted' : doubted ? 'caution' : 'action' }];
  });
  if (pins.length === 0) return null;
  return (
    <Section title={t('where')}>
      <Face>
        <MapView pins={pins} fences={record?.fences.map((fence) => ({ ...fence, label: fence.name }))} tiles={tiles} />
      </Face>
    </Section>
  );
}
