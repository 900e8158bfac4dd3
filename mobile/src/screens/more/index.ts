export { MoreScreen } from './MoreScreen';
export { NeedsAttentionScreen } from './NeedsAttentionScreen';
export { SettingsScreen } from './SettingsScreen';
