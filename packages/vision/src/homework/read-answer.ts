import type { Box } from '@notebook/domain';
import { TRUSTED } from '../handwriting/read-writing.ts';
import { centredIn, toRect, unite } from '../layout/rects.ts';
import { joinTokens } from '../layout/tokens.ts';
import type { PageLayout, Readers } from '../layout/types.ts';
import type { Rect } from '../ocr/index.ts';
import { readFreeAnswer } from './free-answer.ts';
import { readItems } from './read-items.ts';

function within(layout: PageLayout, area: Rect): PageLayout {
  const lines = layout.lines.flatMap((line) => {
    const tokens = centredIn(area, line.tokens);
    return tokens.length > 0 ? [{ ...line, tokens, text: joinTokens(tokens), rect: unite(tokens) }] : [];
  });
  return {
    ...layout,
    lines,
    marks: centredIn(area, layout.marks),
    ink: { ...layout.ink, pupil: centredIn(area, layout.ink.pupil) },
  };
}

/** What the pupil answered inside a box, a line for each part. Empty if nothing there can be read with confidence. */
export async function readAnswer(page: PageLayout, box: Box, readers: Readers): Promise<string> {
  const layout = within(page, toRect(box, page.size));
  const placed = (await readItems(layout, readers)).flatMap((item) => item.answer ?? []);
  const answers =
    placed.length > 0 ? placed : [(await readFreeAnswer(layout.ink.pupil, layout.textHeightPx, readers)) ?? []].flat();
  return answers
    .flatMap((answer) =>
      answer.probability >= TRUSTED
        ? [...(answer.working ?? []), (answer.working?.[0]?.startsWith('=') ? '=' : '') + answer.text]
        : [],
    )
    .join('\n');
}
