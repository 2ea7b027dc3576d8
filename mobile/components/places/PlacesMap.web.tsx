// react-native-maps crashes a browser as it is imported.
export { Plan as PlacesMap } from './Plan';

export const HAS_TILES = false;
