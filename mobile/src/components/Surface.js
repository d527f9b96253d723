import { createContext, useContext } from 'react';

/** True inside a card, sheet or dialog, where a control needs a different fill than on the page. */
export const SurfaceContext = createContext(false);

/** Returns the name of the theme colour that fills a neutral control at this position. */
export function useControlColor() {
  return useContext(SurfaceContext) ? 'input' : 'control';
}
