import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { useArrival } from './keyboard/focus';
import { Row } from './layout';
import { useTextScale } from './text-scale';
import { size, useIsWide, useTheme } from './theme';
import { usePullToRefresh } from './usePullToRefresh';

const WIDTHS = { narrow: 520, medium: 840, wide: 1280, full: undefined };

/** Where large text or a low window leaves a list less than this, the whole screen scrolls as well. */
const leastHeight = (textScale: number) => 400 + 800 * (textScale - 1);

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
  const scale = useTextScale();
  useArrival(title);

  const gutter = wide ? 32 : 16;
  const limit = WIDTHS[width];
  const column: ViewStyle = {
    width: '100%',
    maxWidth: limit && limit * scale,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  };
  const body: ViewStyle = { ...column, gap: 16, paddingTop: wide ? 24 : 12, paddingBottom: footer ? 12 : gutter };
  const header = !bare && (
    <Row wrap style={{ minHeight: size.target }}>
      <Row gap={4} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 160 * scale, marginLeft: back ? -12 : 0 }}>
        {back && <IconButton icon="back" label={t('action.back')} onPress={() => goBack(back)} />}
        <Heading variant="title" level={1} title={title} subtitle={subtitle} />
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
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={scroll}
          refreshControl={scroll ? refreshControl : undefined}
          contentContainerStyle={[body, scroll ? { flexGrow: 1 } : { flex: 1, minHeight: leastHeight(scale) }]}
        >
          {header}
          {children}
        </ScrollView>
        {footer ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={{ flexGrow: 0, flexShrink: 0, maxHeight: '60%' }}
            contentContainerStyle={[column, { gap: 12, paddingTop: 6, paddingBottom: wide ? 24 : 12 }]}
          >
            {footer}
          </ScrollView>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
