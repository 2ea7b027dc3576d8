export { PinchZoom as Zoomable } from './PinchZoom';
