import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/app-text';
import { Card } from '@/components/common/card';
import { FormText } from '@/components/forms/form-fields';
import { KeyboardAwareScrollView } from '@/components/common/keyboard';
import { color, radius, size, space } from '@/constants/tokens';

/** Leaves room for the button under the last field. */
const ABOVE_KEYBOARD = 96;

/** The centred card of the screens before sign-in. */
export function SignInLayout({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      role="main"
      bottomOffset={ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.screen,
        { paddingTop: top + space.xl, paddingBottom: bottom + space.xl },
      ]}
    >
      <View style={styles.column}>
        <Image source={require('@/assets/icon.png')} aria-hidden style={styles.icon} />
        <AppText variant="largeNumber" role="heading" centred>
          {title}
        </AppText>
        <AppText color={color.secondary} centred>
          {message}
        </AppText>
        <Card style={styles.card}>{children}</Card>
      </View>
    </KeyboardAwareScrollView>
  );
}

export function EmailField({ onSubmit }: { onSubmit: () => void }) {
  return (
    <FormText
      name="email"
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
    />
  );
}

export function PasswordField({
  label = 'Password',
  isNew,
  onSubmit,
}: {
  label?: string;
  isNew?: boolean;
  onSubmit?: () => void;
}) {
  return (
    <FormText
      name="password"
      label={label}
      hint={isNew ? 'At least 8 characters.' : undefined}
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      onSubmitEditing={onSubmit}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg },
  column: { width: '100%', maxWidth: size.narrow, alignSelf: 'center', gap: space.sm },
  icon: {
    width: size.logo,
    height: size.logo,
    alignSelf: 'center',
    marginBottom: space.sm,
    borderRadius: radius.card,
  },
  card: { marginTop: space.lg },
});
