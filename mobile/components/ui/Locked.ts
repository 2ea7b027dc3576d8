import { createContext } from 'react';

/** True inside a form that is being sent, where nothing can be tapped or typed into. */
export const Locked = createContext(false);
