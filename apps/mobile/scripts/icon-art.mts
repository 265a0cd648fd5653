/** Drawn on Android's adaptive canvas: 108 units square, of which a launcher shows the middle 72. */
export const CANVAS_UNITS = 108;
export const SHOWN_UNITS = 72;

/** The theme's canvas and accent, which the launch screen shows before any of the app's code has run. */
export const SCHEMES = {
  light: { canvas: '#F7F6F2', accent: '#2450D0' },
  dark: { canvas: '#111318', accent: '#8FABFF' },
};

/** Filled by the even-odd rule, in the path syntax that SVG and Android share. */
export interface Shape {
  path: string;
  color: string;
}

const rectangle = (x: number, y: number, width: number, height: number) => `M${x},${y}h${width}v${height}h${-width}z`;

export const PAPER: Shape[] = [
  { path: rectangle(0, 0, CANVAS_UNITS, CANVAS_UNITS), color: SCHEMES.light.canvas },
  {
    path: [10, 21, 32, 43, 54, 65, 76, 87, 98].map((y) => rectangle(0, y, CANVAS_UNITS, 0.6)).join(''),
    color: '#DFDCD2',
  },
  { path: rectangle(25, 0, 0.8, CANVAS_UNITS), color: '#E08A84' },
];

const NIB = { x: 46.5, y: 72.5 };
const PEN_SLOPE_RADIANS = (52 * Math.PI) / 180;

/** Lays a path on the page. Its points are given as the distance up the pen from the nib, and across it. */
function alongPen(path: string): string {
  const [cos, sin] = [Math.cos(PEN_SLOPE_RADIANS), Math.sin(PEN_SLOPE_RADIANS)];
  return path.replace(/(-?[\d.]+),(-?[\d.]+)/g, (_, up: string, across: string) => {
    const x = NIB.x + Number(up) * cos + Number(across) * sin;
    const y = NIB.y - Number(up) * sin + Number(across) * cos;
    return `${x.toFixed(2)},${y.toFixed(2)}`;
  });
}

/** A fountain pen and the stroke that it has just made, which together form a tick. */
export function pen(color: string): Shape[] {
  const stroke =
    'M29.6,58.6 C27.6,55.4 32,52.2 34.6,55 C39,60 42,66.5 45.2,72.9 C45.6,73.9 44.6,74.5 43.9,73.8 C39,69 33.4,64.4 29.6,58.6z';
  const nib =
    'M0,-0.35 L7.4,-0.35 C7.8,-1.9 10.4,-1.7 10.4,0 C10.4,1.7 7.8,1.9 7.4,0.35 L0,0.35 C4,2 7,3.6 10.5,5.2 C12,4 13.5,3.5 15,3.4 L15,-3.4 C13.5,-3.5 12,-4 10.5,-5.2 C7,-3.6 4,-2 0,-0.35z';
  const grip = 'M16.2,-4.2 L22,-4.8 L22,4.8 L16.2,4.2z';
  const barrel = 'M23.2,-5.1 L44,-4.7 C50.4,-4.5 50.4,4.5 44,4.7 L23.2,5.1z';
  return [stroke, ...[nib, grip, barrel].map(alongPen)].map((path) => ({ path, color }));
}
