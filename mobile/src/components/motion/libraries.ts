export { Gesture, GestureDetector } from 'react-native-gesture-handler';
export { toast, Toaster } from 'sonner-native';
