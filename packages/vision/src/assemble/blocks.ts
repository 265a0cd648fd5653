import { unite } from '../image/rects.ts';
import { splitWhere, without } from '../lists.ts';
import type { TextLine, Token } from '../read/types.ts';
import { leftOf, type Opening } from './numerals.ts';
import type { Room, Row } from './types.ts';
import { rowOf, withTokens } from './words.ts';

/** A stretch of the page: its print without its own number, and the paper that belongs to it. */
export interface Block {
  opening?: Opening;
  rows: Row[];
  room: Room[];
}

/** A block that shares its row has paper in that column alone. Where it runs on, its print stands for the paper. */
function roomBetween({ rows, room }: Block, from: Row | undefined, to: Row | undefined): Room[] {
  const column = (from ?? rows[0])?.column;
  const hasPaper = column === undefined || room.some((rect) => rect.column === column);
  return (hasPaper ? room : [{ ...unite(rows.filter((row) => row.column === column)), column }])
    .filter((rect) => rect.column >= (from?.column ?? 0) && rect.column <= (to?.column ?? Infinity))
    .map((rect) => ({
      ...rect,
      top: rect.column === from?.column ? from.top : rect.top,
      bottom: rect.column === to?.column ? Math.max(to.top, from?.column === to.column ? from.bottom : 0) : rect.bottom,
    }));
}

/** A line in the pieces that the blocks opening in it cut it into, each without its number. */
function cutAtOpenings(line: TextLine, tier: readonly Block[]): { line: TextLine; block?: Block }[] {
  const own = tier.filter(({ opening }) => opening!.line === line);
  const froms = own.map(({ opening }) => opening!.from);
  const piece = (at: number): Token[] => without(line.tokens.slice(froms[at], froms[at + 1]), own[at]!.opening!.spelt);
  const pieces = own.map((block, at) => ({ line: withTokens(line, piece(at)), block }));
  return froms[0] === 0 ? pieces : [{ line: withTokens(line, line.tokens.slice(0, froms[0])) }, ...pieces];
}

/** Cuts a block at its openings. Those that stand side by side share the paper below them. */
export function divide(whole: Block, openings: readonly Opening[]): { lead: Block; blocks: Block[] } {
  const lead: Block = { rows: [], room: roomBetween(whole, undefined, openings[0]?.row) };
  const tiers = splitWhere(openings, (tier, { row }) => tier[0]!.row !== row).map((tier, at, all): Block[] => {
    const room = roomBetween(whole, tier[0]!.row, all[at + 1]?.[0]?.row);
    if (tier.length === 1) return [{ opening: tier[0]!, rows: [], room }];
    const edges = [room[0]!.left, ...tier.slice(1).map((each) => leftOf(each) - each.line.emPx / 2), room[0]!.right];
    const shares = tier.map((_, across) => ({ ...room[0]!, left: edges[across]!, right: edges[across + 1]! }));
    return tier.map((opening, across) => ({ opening, rows: [], room: [shares[across]!] }));
  });

  const tierAt = new Map(tiers.map((tier) => [tier[0]!.opening!.row, tier]));
  let above: Block[] = [lead];
  for (const row of whole.rows) {
    const tier = tierAt.get(row);
    const shares = new Map<Block, TextLine[]>();
    let open: Block | undefined;
    for (const { line, block: opened } of row.lines.flatMap((each) => cutAtOpenings(each, tier ?? []))) {
      open = opened ?? open;
      const block = open ?? above.findLast(({ room }, at) => at === 0 || room[0]!.left <= line.left)!;
      shares.set(block, [...(shares.get(block) ?? []), line]);
    }
    for (const [block, lines] of shares) block.rows.push(rowOf(lines, row.column));
    above = tier ?? above;
  }
  return { lead, blocks: tiers.flat() };
}
