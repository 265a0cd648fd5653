import { type Box, type PaperPage, type Rotation, rotateBox, WHOLE_BOX } from '@notebook/domain';

type Layout = Pick<PaperPage, 'size' | 'gutter' | 'rotation' | 'split'>;

/** What one side of A4 shows of a page. */
export interface PrintedPart {
  box: Box;
  rotation: Rotation;
}

/** Up to this, a page gains too little from lying sideways to be worth it. */
const MAX_UPRIGHT_ASPECT = 1.1;

/** In reading order as shown. Without a known fold, the cut halves the longer side. */
export function halvesOf({ size, gutter, rotation }: Layout): Box[] {
  const cut = gutter ?? 0.5;
  const halves =
    gutter !== null || size.width >= size.height
      ? [
          { ...WHOLE_BOX, width: cut },
          { ...WHOLE_BOX, x: cut, width: 1 - cut },
        ]
      : [
          { ...WHOLE_BOX, height: cut },
          { ...WHOLE_BOX, y: cut, height: 1 - cut },
        ];
  const { x, y } = rotateBox(halves[0]!, rotation);
  return x + y === 0 ? halves : halves.reverse();
}

/**
 * A page that the user turned prints as it is shown. Otherwise a wide part lies along its sheet, top to the left as in
 * a bound book, so that it fills the sheet.
 */
export function printedParts(page: Layout): PrintedPart[] {
  return (page.split ? halvesOf(page) : [WHOLE_BOX]).map((box) => {
    const isWide = box.width * page.size.width > MAX_UPRIGHT_ASPECT * box.height * page.size.height;
    return { box, rotation: isWide && page.rotation === 0 ? 270 : page.rotation };
  });
}
