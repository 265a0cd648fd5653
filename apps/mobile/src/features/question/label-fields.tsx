import { MAX, type Subject } from '@notebook/domain';
import { topicsOf } from '@notebook/marking';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useQuestions } from '../../data/index.ts';
import { useLanguage } from '../../i18n/index.ts';
import { Chip, ChipGroup, Field, IconButton, toggled } from '../../ui/index.ts';
import { sourcesIn, tagsIn } from './labels.ts';
import { useQuestionStrings } from './strings.ts';

const OFFERED_SOURCES = 3;
const OFFERED_TAGS = 8;

function holding(typed: string): (label: string) => boolean {
  return (label) => label.toLowerCase().includes(typed.trim().toLowerCase());
}

/** A field, with the notebook's latest sources a tap away. */
export function SourceField({ value, onChange }: { value: string; onChange(source: string): void }): ReactElement {
  const t = useQuestionStrings();
  const questions = useQuestions();
  const known = useMemo(() => sourcesIn(questions), [questions]).filter((source) => source !== value);
  const alike = known.filter(holding(value));
  const offered = (alike.length > 0 ? alike : known).slice(0, OFFERED_SOURCES);
  return (
    <View>
      <Field
        label={t('source')}
        placeholder={t('placeholder.source')}
        value={value}
        maxLength={MAX.titleLength}
        onChangeText={onChange}
      />
      {offered.length > 0 && (
        <ChipGroup role="group" labelHidden label={t('recentSources')}>
          {offered.map((source) => (
            <Chip key={source} label={source} selected={false} onPress={() => onChange(source)} />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

interface TagFieldProps {
  value: readonly string[];
  /** Its tags are offered first. */
  subject: Subject | undefined;
  /** The question's, whose own topics are offered before those. */
  text?: string;
  /** Those of the unsaved questions beside it, which the notebook does not know yet. */
  nearby?: readonly string[];
  onChange(tags: string[]): void;
}

/** What is being typed counts as a tag already, so Save cannot lose it. */
export function TagField({ value, subject, text: question = '', nearby = [], onChange }: TagFieldProps): ReactElement {
  const t = useQuestionStrings();
  const questions = useQuestions();
  const language = useLanguage();
  const asked = useDeferredValue(subject === 'math' ? question : '');
  const topics = useMemo(() => topicsOf(asked, language), [asked, language]);
  const used = useMemo(() => tagsIn(questions, subject), [questions, subject]);
  const known = [...new Set([...topics, ...nearby, ...used])];
  const [first] = useState(value);
  const [typing, setTyping] = useState({ text: '', tag: '' });
  const settled = value.filter((tag) => tag !== typing.tag);
  const offered = [...new Set([...first, ...known.filter(holding(typing.text)).slice(0, OFFERED_TAGS), ...settled])];
  const settle = (): void => setTyping({ text: '', tag: '' });

  function type(text: string): void {
    const tag = settled.includes(text.trim()) ? '' : text.trim();
    setTyping({ text, tag });
    onChange(tag ? [...settled, tag] : settled);
  }

  /** A tap on what the typing has found takes the typing's place. */
  function toggle(tag: string): void {
    onChange([...toggled(holding(typing.text)(tag) ? settled : value, tag)].slice(0, MAX.tags));
    settle();
  }

  return (
    <View>
      <Field
        label={t('tags')}
        placeholder={t(settled.length < MAX.tags ? 'placeholder.tags' : 'mostTags', { count: MAX.tags })}
        readOnly={settled.length >= MAX.tags}
        value={typing.text}
        maxLength={MAX.nameLength}
        submitBehavior="submit"
        onChangeText={type}
        onSubmitEditing={settle}
        trailing={typing.tag ? <IconButton icon={Plus} label={t('addTag')} onPress={settle} /> : null}
      />
      {offered.length > 0 && (
        <ChipGroup role="group" labelHidden label={t('tags')}>
          {offered.map((tag) => (
            <Chip key={tag} role="checkbox" label={tag} selected={settled.includes(tag)} onPress={() => toggle(tag)} />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}
