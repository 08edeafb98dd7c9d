import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useTranslation } from '@/i18n';
import { Button } from './Button';
import { Face } from './Face';
import { useDetailFocus } from './keyboard/focus';
import { Row, Stack } from './layout';
import { useIsSplit } from './theme';

interface MasterDetailProps {
  /** Brings its own scrolling, as a `DataTable` with `fill` does. */
  master: ReactNode;
  /** Null while nothing is chosen. It scrolls by itself. */
  detail: ReactNode;
  /** Stands in for the detail. Without one, the list takes the whole width. */
  placeholder?: ReactNode;
  /** Goes back to the list, where only one of the two fits. */
  onClose: () => void;
  detailWidth?: number | `${number}%`;
}

/** For a `Screen` with `scroll={false}`. */
export function MasterDetail({ master, detail, placeholder, onClose, detailWidth = '44%' }: MasterDetailProps) {
  const { t } = useTranslation();
  const split = useIsSplit();
  const focus = useDetailFocus(Boolean(detail), onClose);
  const pane = split ? { width: detailWidth, flexGrow: 0 } : { flex: 1 };
  return (
    <Row grow gap={24} align="stretch">
      {/* Hidden and not removed, so that the list keeps its search and its place. */}
      <Stack grow {...focus.list} style={detail && !split ? { display: 'none' } : undefined}>
        {master}
      </Stack>
      {detail ? (
        <ScrollView
          {...focus.pane}
          role="region"
          aria-label={t('shell.details')}
          nestedScrollEnabled
          style={pane}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ gap: 16 }}
        >
          {!split && (
            <Button
              variant="quiet"
              icon="back"
              label={t('action.back')}
              onPress={onClose}
              style={{ alignSelf: 'flex-start' }}
            />
          )}
          {detail}
        </ScrollView>
      ) : split && placeholder ? (
        <Face justify="center" style={pane}>
          {placeholder}
        </Face>
      ) : null}
    </Row>
  );
}
