import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';

import { SHEET_PRESENTATION } from '@/components/common/sheet-presentation';
import { withTapShield } from '@/components/common/tap-shield';
import { color } from '@/constants/tokens';
import { useSignIn } from '@/contexts/sign-in-context';

import { STACK_OPTIONS } from './stack-options';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: color.page } };

export function RootStack() {
  const { signIn, cause } = useSignIn();
  const signedIn = signIn !== null;
  // For a moment after signing in, the router would put the group's first route in the address bar.
  const firstScreen = cause === 'launch' ? undefined : { screen: '(tabs)' };
  return (
    <ThemeProvider value={THEME}>
      <Stack screenOptions={STACK_OPTIONS} screenLayout={withTapShield}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(signed-in)" initialParams={firstScreen} />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="forgot-password" />
        </Stack.Protected>
        <Stack.Screen name="privacy" options={{ presentation: SHEET_PRESENTATION }} />
      </Stack>
    </ThemeProvider>
  );
}
