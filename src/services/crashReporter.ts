export interface CrashReporter {
  /** Never throws: a report that cannot be delivered is dropped. */
  reportError(error: unknown): void;
}

export function createCrashReporter(hasCrashlytics: boolean): CrashReporter {
  // The import throws in a build without Firebase. Getting the instance installs the handler for
  // uncaught JavaScript errors, so it happens at start-up.
  const recorder = hasCrashlytics ? loadCrashlytics().catch(() => undefined) : undefined;
  return {
    reportError(error) {
      recorder
        ?.then((recordError) =>
          recordError?.(error instanceof Error ? error : new Error(String(error))),
        )
        .catch(() => undefined);
    },
  };
}

async function loadCrashlytics(): Promise<(error: Error) => void> {
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  return (error) => recordError(crashlytics, error);
}
