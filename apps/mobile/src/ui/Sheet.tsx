import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/i18n';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { useReturnFocus } from './keyboard/focus';
import { Divider, Row } from './layout';
import { useTextScale } from './text-scale';
import { PaletteContext, radius, SCRIM, useIsWide, useTheme } from './theme';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** On desktops. */
  width?: number;
  /** With `false` the content has no padding and brings its own scrolling. */
  scroll?: boolean;
  children?: ReactNode;
}

/** A dialog's frame: a bottom sheet on phones, centred on desktops. */
export function Sheet(props: SheetProps) {
  useReturnFocus();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      {/* A modal is a window of its own: it has its own gestures and insets, and is never on the panel. */}
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: SCRIM }}>
        <SafeAreaProvider>
          <PaletteContext value={null}>
            <View
              style={StyleSheet.absoluteFill}
              onStartShouldSetResponder={() => true}
              onResponderRelease={props.onClose}
            />
            <SheetFace {...props} />
          </PaletteContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetFace({ title, subtitle, onClose, footer, width = 520, scroll = true, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const scale = useTextScale();
  const shape: ViewStyle = wide
    ? {
        width: width * scale,
        maxWidth: '94%',
        marginBottom: 24,
        alignSelf: 'center',
        borderRadius: radius.panel,
        borderWidth: 1,
      }
    : {
        borderTopLeftRadius: radius.panel,
        borderTopRightRadius: radius.panel,
        borderTopWidth: 1,
        paddingBottom: insets.bottom,
      };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={{ flex: 1, justifyContent: wide ? 'center' : 'flex-end' }}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.face,
          shape,
          { marginTop: insets.top + 24, backgroundColor: colors.face, borderColor: colors.line },
        ]}
      >
        <Row style={styles.header}>
          <Heading variant="heading" level={2} title={title} subtitle={subtitle} />
          <IconButton icon="close" tone="muted" label={t('action.close')} onPress={onClose} />
        </Row>
        <Divider />
        {scroll ? (
          <ScrollView
            // A body that is only text has nothing else by which a keyboard could scroll it.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={{ flexGrow: 0 }}
            contentContainerStyle={{ padding: 20, gap: 16 }}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? (
          <>
            <Divider />
            <View style={{ paddingHorizontal: 20, paddingVertical: 12 }}>{footer}</View>
          </>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  face: { flexShrink: 1, overflow: 'hidden', boxShadow: '0 16px 48px rgba(0, 0, 0, 0.35)' },
  header: { paddingLeft: 20, paddingRight: 8, paddingVertical: 8 },
});
