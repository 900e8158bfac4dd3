import type { Destinations, RootParams } from '.';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Destinations, RootParams {}
  }
}
