import { createContext, useContext } from 'react';

import type { Adapters } from './adapters/types';
import type { AppConfig } from './config';

/** What the entry point passed to the app. */
export const PlatformContext = createContext<{ adapters: Adapters; config: AppConfig } | null>(
  null,
);

function usePlatform() {
  const platform = useContext(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform was called outside PlatformContext');
  }
  return platform;
}

export function useAdapters(): Adapters {
  return usePlatform().adapters;
}

export function useAppConfig(): AppConfig {
  return usePlatform().config;
}
