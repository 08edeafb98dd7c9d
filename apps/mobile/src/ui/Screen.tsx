import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n';
import { IconButton } from './IconButton';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { size, useIsWide, useTheme } from './theme';
import { useDocumentTitle } from './useDocumentTitle';
import { usePullToRefresh } from './usePullToRefresh';

const WIDTHS = { narrow: 520, medium: 840, wide: 1280, full: undefined };

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Shows a back button: a handler, or the place to go when the screen was opened by a link. */
  back?: Href | (() => void);
  actions?: ReactNode;
  /** With `false` the content fills the screen and brings its own scrolling. */
  scroll?: boolean;
  width?: keyof typeof WIDTHS;
  /** Leaves out the header, for a screen that draws its own. */
  bare?: boolean;
  /** Stays in view at the bottom, under the thumb. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

function goBack(back: Href | (() => void)) {
  if (typeof back === 'function') back();
  else if (router.canGoBack()) router.back();
  else router.replace(back);
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  scroll = true,
  width = 'wide',
  bare,
  footer,
  onRefresh,
  children,
}: ScreenProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const refreshControl = usePullToRefresh(onRefresh);
  useDocumentTitle(title);

  const gutter = wide ? 32 : 16;
  const column: ViewStyle = { width: '100%', maxWidth: WIDTHS[width], alignSelf: 'center', paddingHorizontal: gutter };
  const body: ViewStyle = { ...column, gap: 16, paddingTop: wide ? 24 : 12, paddingBottom: footer ? 12 : gutter };
  const header = !bare && (
    <Row wrap style={{ minHeight: size.target }}>
      <Row gap={4} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 160, marginLeft: back ? -12 : 0 }}>
        {back && <IconButton icon="back" label={t('action.back')} onPress={() => goBack(back)} />}
        <Stack grow gap={0}>
          <Text variant="title" role="heading" aria-level={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {actions ? (
        <Row wrap style={{ flexShrink: 1 }}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={{ flex: 1, backgroundColor: colors.ground }}>
      <View
        style={{
          flex: 1,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: insets.bottom,
        }}
      >
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[body, { flexGrow: 1 }]}
          >
            {header}
            {children}
          </ScrollView>
        ) : (
          <View style={[body, { flex: 1 }]}>
            {header}
            {children}
          </View>
        )}
        {footer ? <Stack style={[column, { paddingTop: 4, paddingBottom: wide ? 24 : 12 }]}>{footer}</Stack> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
