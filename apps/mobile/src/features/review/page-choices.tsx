import { type RestoredPage, splitInstruction } from '@notebook/domain';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { ReviewedDraft } from '../../data/index.ts';
import { Picture, placeOn, plainPicture } from '../../pictures/index.ts';
import { MathText } from '../../typeset/index.ts';
import { Card, layout, onPaper, SchemeContext, Section, space, Tick, Touchable } from '../../ui/index.ts';
import { useReviewStrings } from './strings.ts';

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

const TICK_SIDE = 18;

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
                onPress={() => onToggle(choice)}
                style={({ pressed }) => [
                  placeOn(choice.draft.box),
                  styles.box,
                  on && styles.on,
                  (pressed || saved) && styles.dim,
                ]}
              >
                {on && (
                  <View style={styles.tick}>
                    <Tick on size={TICK_SIDE} />
                  </View>
                )}
              </Pressable>
            );
          })}
        </SchemeContext>
      </Picture>
    </Card>
  );
}

/** The same choices at a thumb's size, since a line of a dense page is too thin to tap with confidence. */
export function OtherChoices({ choices, onToggle }: Omit<PageChoicesProps, 'page'>): ReactElement {
  const t = useReviewStrings();
  return (
    <Section title={t('others')}>
      <Card flush>
        {choices.map((choice) => (
          <Touchable
            key={choice.draft.id}
            role="checkbox"
            aria-checked={false}
            onPress={() => onToggle(choice)}
            style={[layout.row, styles.other]}
          >
            <Tick on={false} />
            <MathText variant="small" numberOfLines={2} style={layout.grow}>
              {splitInstruction(choice.draft.content.text).words.replaceAll('\n', ' ') ||
                t('onPage', { number: choice.number })}
            </MathText>
          </Touchable>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  box: {
    backgroundColor: `${onPaper.surface}33`,
    borderColor: `${onPaper.accent}99`,
    borderRadius: space.xs,
    borderWidth: 1,
  },
  on: { backgroundColor: `${onPaper.accent}26`, borderColor: onPaper.accent, borderWidth: 2, zIndex: 1 },
  tick: { position: 'absolute', right: -TICK_SIDE / 3, top: -TICK_SIDE / 2 },
  dim: { opacity: 0.5 },
  other: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
