import { AtkinsonHyperlegibleMono_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-mono/400Regular';
import { AtkinsonHyperlegibleMono_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-mono/600SemiBold';
import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from './confirm';
import { useSystemTextScale } from './display';
import { ToastHost } from './ToastHost';
import { MAX_TEXT_SCALE, TextScaleContext } from './text-scale';
import { DarkContext, fonts, palettes } from './theme';

const FONT_FILES = {
  [fonts.regular]: AtkinsonHyperlegibleNext_400Regular,
  [fonts.strong]: AtkinsonHyperlegibleNext_600SemiBold,
  [fonts.bold]: AtkinsonHyperlegibleNext_700Bold,
  [fonts.mono]: AtkinsonHyperlegibleMono_400Regular,
  [fonts.monoStrong]: AtkinsonHyperlegibleMono_600SemiBold,
};

export function UiProvider({ children }: { children: ReactNode }) {
  const [loaded, failure] = useFonts(FONT_FILES);
  const textScale = Math.min(Math.max(1, useSystemTextScale()), MAX_TEXT_SCALE);
  const dark = useColorScheme() === 'dark';
  return (
    <TextScaleContext value={textScale}>
      <DarkContext value={dark}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: palettes[dark ? 'dark' : 'light'].ground }}>
          <SafeAreaProvider>
            <StatusBar style="auto" />
            {/* A font that fails to load must not keep anyone from punching. */}
            {loaded || failure ? children : null}
            <ConfirmHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
        {/* Outside every view, since in browsers a view would stack it under the dialogs. */}
        <ToastHost />
      </DarkContext>
    </TextScaleContext>
  );
}
