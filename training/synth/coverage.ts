import type { Point } from './geometry.ts';

/** How much of each pixel one pen has inked, from 0 to 255. Colour and texture are added later. */
export class Coverage {
  readonly data: Uint8Array;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.data = new Uint8Array(width * height);
  }

  /** Inks a short segment with round ends. A canvas cannot vary width and pressure along a path cheaply. */
  segment(from: Point, to: Point, radiusPx: number, pressure: number): void {
    const { data, width, height } = this;
    const [x0, y0] = from;
    const dx = to[0] - x0;
    const dy = to[1] - y0;
    const lengthSquared = dx * dx + dy * dy || 1;
    const reach = radiusPx + 0.5;
    const left = Math.max(0, Math.ceil(Math.min(x0, to[0]) - reach));
    const right = Math.min(width - 1, Math.max(x0, to[0]) + reach);
    const top = Math.max(0, Math.ceil(Math.min(y0, to[1]) - reach));
    const bottom = Math.min(height - 1, Math.max(y0, to[1]) + reach);
    for (let y = top; y <= bottom; y++) {
      for (let x = left; x <= right; x++) {
        const along = Math.min(1, Math.max(0, ((x - x0) * dx + (y - y0) * dy) / lengthSquared));
        const offX = x - x0 - along * dx;
        const offY = y - y0 - along * dy;
        const ink = Math.min(1, reach - Math.sqrt(offX * offX + offY * offY)) * pressure * 255;
        if (ink > data[y * width + x]!) data[y * width + x] = ink;
      }
    }
  }
}
