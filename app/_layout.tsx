import { QueryClientProvider } from '@tanstack/react-query';
import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Placard, Screen } from '@/components/core';
import { LookProvider } from '@/components/root';
import { createQueryClient } from '@/lib/query-cache';
import { useStoredSession } from '@/hooks/useStoredSession';

export default function AppLayout(): ReactElement {
  const session = useStoredSession();
  const [queryClient] = useState(createQueryClient);

  return (
    <LookProvider>
      <QueryClientProvider client={queryClient}>
        {session !== undefined && (
          <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
            <Stack.Protected guard={session !== null}>
              <Stack.Screen name="(yard)" />
            </Stack.Protected>
            <Stack.Protected guard={session === null}>
              <Stack.Screen name="(auth)/sign-in" />
              <Stack.Screen name="(auth)/sign-up" />
              <Stack.Screen name="(auth)/reset-password" />
            </Stack.Protected>
          </Stack>
        )}
      </QueryClientProvider>
    </LookProvider>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <Placard
        icon="error-outline"
        tone="rose"
        title="Something went wrong"
        text="Drafts and unsent records are safe on this device."
        action={{ label: 'Try again', onPress: retry }}
      />
    </Screen>
  );
}
