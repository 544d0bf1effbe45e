import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { EmptyNotice } from '@/components/common/empty-notice';
import { KeyboardProvider } from '@/components/common/keyboard';
import { LoadingCards } from '@/components/common/loading-cards';
import { QuestionHost } from '@/components/common/question-host';
import { TapShield } from '@/components/common/tap-shield';
import { color, font } from '@/constants/tokens';
import { SignInProvider } from '@/contexts/sign-in-context';
import { useLaunch } from '@/hooks/use-launch';

import { RootStack } from './root-stack';
import { Toasts } from './toasts';

void preventAutoHideAsync();

const FONTS = {
  [font.medium]: Inter_500Medium,
  [font.semibold]: Inter_600SemiBold,
  [font.bold]: Inter_700Bold,
  [font.heavy]: Inter_800ExtraBold,
  ...Ionicons.font,
};

export function AppRoot() {
  const [fontsLoaded, fontFailure] = useFonts(FONTS);
  const launch = useLaunch();
  const fontsSettled = fontsLoaded || fontFailure !== null;
  useEffect(() => {
    if (fontsSettled) hide();
  }, [fontsSettled]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <StatusBar style="dark" />
        {!fontsSettled || launch === 'opening' ? (
          <LoadingCards />
        ) : launch === 'open elsewhere' ? (
          <EmptyNotice
            icon="browsers"
            title="Open in another tab"
            message="Carry on there, or close that tab and the app will open here."
          />
        ) : (
          <SignInProvider {...launch}>
            <RootStack />
          </SignInProvider>
        )}
        <Toasts />
        <QuestionHost />
        <TapShield />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: color.page },
});
