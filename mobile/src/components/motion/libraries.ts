export { Gesture, GestureDetector } from 'react-native-gesture-handler';
export { FadeIn, FadeOut } from 'react-native-reanimated';
export { toast, Toaster } from 'sonner-native';
