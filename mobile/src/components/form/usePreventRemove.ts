export { usePreventRemove } from '@react-navigation/native';
