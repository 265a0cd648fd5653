import type { Box, RestoredPage } from '@notebook/domain';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { Picture, placeOn, plainPicture } from '../../pictures/index.ts';
import { Card, onPaper, SchemeContext, space } from '../../ui/index.ts';
import type { ReviewedDraft } from './review-state.ts';
import { useReviewStrings } from './strings.ts';
import { Tick } from './tick.tsx';

export interface Choice extends ReviewedDraft {
  number: number;
  /** Set once it is in the notebook. */
  questionId: string | undefined;
}

interface PageChoicesProps {
  page: RestoredPage;
  choices: readonly Choice[];
  onToggle(choice: Choice): void;
}

const TICK_SIDE = 20;
/** The share of a narrow phone's page that a tick needs. */
const TICK_ROOM = 0.075;

/** Beside the box wherever there is room, so that it hides no writing. */
function tickPlace({ x, width }: Box): ViewStyle {
  if (x >= TICK_ROOM) return { position: 'absolute', left: -TICK_SIDE - 2 };
  return { position: 'absolute', right: x + width <= 1 - TICK_ROOM ? -TICK_SIDE - 2 : 2 };
}

/** The marked page, with a box to tick on each question that was found in it. */
export function PageChoices({ page, choices, onToggle }: PageChoicesProps): ReactElement {
  const t = useReviewStrings();
  return (
    <Card flush>
      <Picture source={plainPicture(page.pageKey, page.size)} label={t('page')}>
        <SchemeContext value="light">
          {choices.map((choice) => {
            const saved = choice.questionId !== undefined;
            const on = saved || choice.chosen;
            return (
              <Pressable
                key={choice.draft.id}
                role="checkbox"
                aria-label={t('onPage', { number: choice.number })}
                aria-checked={on}
                disabled={saved}
                hitSlop={{ left: TICK_SIDE, right: TICK_SIDE }}
                onPress={() => onToggle(choice)}
                style={({ pressed }) => [
                  placeOn(choice.draft.box),
                  styles.box,
                  on && styles.on,
                  (pressed || saved) && styles.dim,
                ]}
              >
                <View style={tickPlace(choice.draft.box)}>
                  <Tick on={on} size={TICK_SIDE} />
                </View>
              </Pressable>
            );
          })}
        </SchemeContext>
      </Picture>
    </Card>
  );
}

const styles = StyleSheet.create({
  box: {
    borderColor: onPaper.outline,
    borderRadius: space.xs,
    borderStyle: 'dashed',
    borderWidth: 1,
    justifyContent: 'center',
  },
  on: { backgroundColor: `${onPaper.accent}1A`, borderColor: onPaper.accent, borderStyle: 'solid', borderWidth: 1.5 },
  dim: { opacity: 0.5 },
});
