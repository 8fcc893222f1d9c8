import type { ErrorBoundaryProps } from 'expo-router';

import { FailureScreen } from './FailureScreen';

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps) {
  return <FailureScreen kind="unexpectedError" error={error} onRetry={retry} />;
}
