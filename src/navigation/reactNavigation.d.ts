import type { SignedInParamList } from './routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends SignedInParamList {}
  }
}
