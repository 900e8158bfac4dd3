export { HandInsScreen } from './HandInsScreen';
