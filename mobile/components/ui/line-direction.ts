import { Platform, type TextStyle } from 'react-native';

/** Aligns each line by its own script. React Native has no such setting on phones. */
export const directionByLine = Platform.select({
  web: { unicodeBidi: 'plaintext', textAlign: 'initial' } as unknown as TextStyle,
});
