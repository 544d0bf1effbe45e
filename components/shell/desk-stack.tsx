import { Stack } from 'expo-router';

import { KeepAwakeWhileTiming } from '@/components/timer/keep-awake';

const SHEETS = ['project-form', 'session-form', 'task-form'];

export function DeskStack() {
  return (
    <>
      <KeepAwakeWhileTiming />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {SHEETS.map((name) => (
          <Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
        ))}
      </Stack>
    </>
  );
}
