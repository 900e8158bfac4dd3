import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Destinations } from '../types/routes';

/** `useNavigation` with the actions of the stack that every screen is in: push, replace, popTo. */
export const useStackNavigation = () => useNavigation<NativeStackNavigationProp<Destinations>>();
