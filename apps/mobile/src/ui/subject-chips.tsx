import { SUBJECTS, type Subject } from '@notebook/domain';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useCommonStrings } from '../i18n/index.ts';
import { Chip } from './chips.tsx';
import { Row } from './layout.tsx';
import { space } from './theme.ts';

interface SubjectChoice {
  subjects: readonly Subject[];
  /** Null for all of them, as it becomes once the chosen subject has no item left. */
  chosen: Subject | null;
  choose(subject: Subject | null): void;
}

export function useSubjectChoice(items: readonly { subject: Subject }[]): SubjectChoice {
  const [wanted, choose] = useState<Subject | null>(null);
  const subjects = SUBJECTS.filter((subject) => items.some((item) => item.subject === subject));
  return { subjects, chosen: subjects.find((subject) => subject === wanted) ?? null, choose };
}

/** A strip above a list. It runs from edge to edge, and brings its own side padding. */
export function SubjectChips({ subjects, chosen, choose }: SubjectChoice): ReactElement {
  const t = useCommonStrings();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip}>
      <Row role="radiogroup" aria-label={t('subject')} style={styles.chips}>
        {[null, ...subjects].map((subject) => (
          <Chip
            key={subject ?? 'all'}
            role="radio"
            label={t(subject ? `subject.${subject}` : 'all')}
            selected={subject === chosen}
            onPress={() => choose(subject)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: space.lg },
});
