/** The mean RGB darkness of chosen pixels around each place on a page, kept on a coarse grid. */
export class LocalColour {
  /** Red, green and blue darkness and a weight for each cell: sums until `settle`, means after it. */
  cells: Float32Array;
  readonly columns: number;
  readonly rows: number;

  constructor(
    width: number,
    height: number,
    private readonly cellPx: number,
  ) {
    this.columns = Math.ceil(width / cellPx);
    this.rows = Math.ceil(height / cellPx);
    this.cells = new Float32Array(this.columns * this.rows * 4);
  }

  /** Where in `cells` the colour at a pixel starts. */
  at(x: number, y: number): number {
    return (((y / this.cellPx) | 0) * this.columns + ((x / this.cellPx) | 0)) * 4;
  }

  add(x: number, y: number, rgb: Uint8Array, offset: number): void {
    const { cells } = this;
    const cell = this.at(x, y);
    for (let channel = 0; channel < 3; channel++) cells[cell + channel]! += 255 - rgb[offset + channel]!;
    cells[cell + 3]!++;
  }

  /** Averages over neighbouring cells. Where no pixel lies within `reach` cells, the darkness is `fallback`. */
  settle(reach: number, fallback: number): void {
    const row = this.columns * 4;
    const { cells } = this;
    const across = new Float32Array(cells.length);
    for (let pass = 0; pass < reach; pass++) {
      for (let start = 0; start < cells.length; start += row) {
        for (let i = start; i < start + row; i++) {
          across[i] =
            cells[i]! + ((i >= start + 4 ? cells[i - 4]! : 0) + (i + 4 < start + row ? cells[i + 4]! : 0)) / 3;
        }
      }
      for (let i = 0; i < cells.length; i++) {
        cells[i] =
          across[i]! + ((i >= row ? across[i - row]! : 0) + (i + row < cells.length ? across[i + row]! : 0)) / 3;
      }
    }
    for (let cell = 0; cell < cells.length; cell += 4) {
      for (let i = cell; i < cell + 3; i++) cells[i] = (cells[i]! + fallback) / (cells[cell + 3]! + 1);
    }
  }
}
