export { FootWaves } from './FootWaves';
export { LogoTile } from './LogoTile';
export { Wordmark } from './Wordmark';
export { YachtHero } from './YachtHero';
