export { GestureHandlerRootView as ZoomRoot } from 'react-native-gesture-handler';
export { PinchZoom as Zoomable } from './PinchZoom';
