export type MoreParams = {
  More: undefined;
  Settings: undefined;
  NeedsAttention: undefined;
};
