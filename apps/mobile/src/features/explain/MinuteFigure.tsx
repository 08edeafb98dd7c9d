import type { Minutes } from '@timekeeping/rules';
import { useFormat, useTranslation } from '@/i18n';
import { Figure, radius, Stack, Touchable, useTheme } from '@/ui';
import { FIGURE_NAMES, type FigureKey, toneOf } from './figures';

interface MinuteFigureProps {
  of: Minutes;
  figure: FigureKey;
  detail?: string;
  onExplain?: (figure: FigureKey) => void;
}

/** One figure of a day or a period. A dashed rule under it says that it opens. */
export function MinuteFigure({ of, figure, detail, onExplain }: MinuteFigureProps) {
  const { t } = useTranslation(['explain', 'common']);
  const { colors } = useTheme();
  const label = t(`common:hours.${FIGURE_NAMES[figure]}`);
  const value = useFormat().duration(of[figure]);
  const shown = <Figure label={label} value={value} detail={detail} tone={toneOf(figure, of[figure])} />;
  if (!onExplain) return shown;
  return (
    <Touchable
      aria-label={t('open', { figure: [label, value, detail].filter(Boolean).join(' ') })}
      onPress={() => onExplain(figure)}
      style={{ alignSelf: 'flex-start', margin: -6, padding: 6, borderRadius: radius.face }}
    >
      {shown}
      {/* Phones draw dashes only on a border that goes all the way round. */}
      <Stack style={{ height: 1, marginTop: 2, overflow: 'hidden' }}>
        <Stack style={{ height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.action }} />
      </Stack>
    </Touchable>
  );
}
