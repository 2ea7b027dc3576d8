// Metro moves what two late scripts share into the first load, so all that uses the gesture libraries is in this one.
export { PinchZoom } from '@/components/photos/PinchZoom';
export { Plan } from '@/components/places/Plan';
