import type { ErrorBoundaryProps } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { color } from '@/constants/tokens';

import { Button } from './button';
import { EmptyNotice } from './empty-notice';

export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(hide, []);
  return (
    <ScrollView role="main" contentContainerStyle={styles.screen}>
      <EmptyNotice icon="alert-circle" title="Something went wrong" message={error.message}>
        <Button label="Try again" onPress={retry} />
      </EmptyNotice>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1, justifyContent: 'center', backgroundColor: color.page },
});
