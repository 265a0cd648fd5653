export * from './frame.ts';
export * from './stage.tsx';
export * from './use-finger-drawing.ts';
export * from './use-gesture.ts';
export * from './use-viewport.ts';
export * from './zoom-button.tsx';
