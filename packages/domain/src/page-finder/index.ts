export { adviseOnFrame, type FrameAdvice } from './advice.ts';
export { findPage } from './find-page.ts';
export { flawOf, type PhotoFlaw } from './flaws.ts';
export { GRID_SIDE_PX, type GreyGrid } from './grid.ts';
export { isLongScreenshot, pagesOfScreenshot } from './long-screenshot.ts';
