import type { Destinations, RootParams } from '.';

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into React Navigation's own interface
    interface RootParamList extends Destinations, RootParams {}
  }
}
