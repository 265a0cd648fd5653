import type { CSSProperties } from 'react';

/** Fills the parent and shows the whole picture, centred. */
export const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'contain',
};
