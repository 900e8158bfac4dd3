/** Version 1.4 has no types. Version 1.6 has them, but crashes Node 20 as it loads. */
declare module 'fs-native-extensions' {
  /** Takes an exclusive lock on an open file. False if it is held through another descriptor. */
  export function tryLock(fd: number): boolean;
}
