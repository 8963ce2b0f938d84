import { createContext } from 'react';

/** False inside content that is mounted but hidden, such as an unselected tab. */
export const IsVisibleContext = createContext(true);
