import { createContext } from 'react';

interface BodyLayout {
  /** True when an ancestor already scrolls and applies the gutter. */
  isPadded: boolean;
  /** Safe-area padding that scrolling content must add at its end. */
  bottomInset: number;
}

export const PADDED_BODY: BodyLayout = { isPadded: true, bottomInset: 0 };

export const BodyContext = createContext(PADDED_BODY);
