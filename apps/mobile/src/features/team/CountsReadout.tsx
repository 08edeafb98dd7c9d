import { MEMBER_STATUSES } from '@timekeeping/contract';
import { View } from 'react-native';
import { useTranslation } from '@/i18n';
import { Columns, Figure, Readout, Row, radius, STATE_TONES, useIsWide, useTheme } from '@/ui';
import type { Counts } from './filter';

/** Each status's share of the team. The figures above it say the same in words. */
function Shares({ counts }: { counts: Counts }) {
  const { colors } = useTheme();
  return (
    <Row aria-hidden gap={2}>
      {MEMBER_STATUSES.filter((status) => counts[status] > 0).map((status) => (
        <View
          key={status}
          style={{
            flex: counts[status],
            minWidth: 4,
            height: 6,
            borderRadius: radius.mark,
            backgroundColor: status === 'off' ? colors.edge : colors[STATE_TONES[status]],
          }}
        />
      ))}
    </Row>
  );
}

export function CountsReadout({ counts }: { counts: Counts }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const figures = MEMBER_STATUSES.map((status) => (
    <Figure
      key={status}
      label={t(`state.${status}`)}
      lamp={wide ? status : undefined}
      value={counts[status]}
      tone={counts[status] > 0 ? STATE_TONES[status] : 'muted'}
    />
  ));
  return (
    <Readout gap={12}>
      {wide ? (
        <Columns minWidth={96}>{figures}</Columns>
      ) : (
        <Row wrap justify="space-between">
          {figures}
        </Row>
      )}
      <Shares counts={counts} />
    </Readout>
  );
}
