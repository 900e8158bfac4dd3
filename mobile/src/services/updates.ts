// A phone has the whole app installed, and its store brings new versions.

export const keepAppOffline = (): Promise<void> => Promise.resolve();

export const useNewVersion = (): { reload?: () => void } => ({});
