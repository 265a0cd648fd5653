import { differingFields, type QuestionEdit } from '@notebook/domain';
import { type ReactElement, useState } from 'react';
import { useData, useQuestions } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { afterSheetCloses, BottomSheet, Button, useMayDiscard } from '../../ui/index.ts';
import { SourceField, TagField } from '../question/label-fields.tsx';
import { commonLabels } from '../question/labels.ts';
import { useStrings } from './strings.ts';

interface LabelSheetProps {
  selected: ReadonlySet<string>;
  onSaved(): void;
  onClose(): void;
}

/** It starts from what the questions have in common. What only some of them have stays. */
export function LabelSheet({ selected, onSaved, onClose }: LabelSheetProps): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const { questions } = useData();
  const chosen = useQuestions().filter(({ id }) => selected.has(id));
  const [first] = useState(() => commonLabels(chosen));
  const [source, setSource] = useState(first.source);
  const [tags, setTags] = useState(first.tags);
  const [open, setOpen] = useState(true);
  const mayDiscard = useMayDiscard();

  async function save(): Promise<void> {
    await questions.editEach([...selected], (question): QuestionEdit => {
      const kept = question.tags.filter((tag) => tags.includes(tag) || !first.tags.includes(tag));
      return { ...(source !== first.source && { source }), tags: [...new Set([...kept, ...tags])] };
    });
    onSaved();
  }

  async function close(): Promise<void> {
    if (differingFields({ source, tags }, first, ['source', 'tags']).length === 0) return onClose();
    setOpen(false);
    await afterSheetCloses();
    if (await mayDiscard()) onClose();
    else setOpen(true);
  }

  return (
    <BottomSheet
      open={open}
      title={t('labelTitle', { count: selected.size })}
      onClose={close}
      footer={<Button label={common('save')} onPress={save} />}
    >
      <SourceField value={source} onChange={setSource} />
      <TagField value={tags} subject={chosen[0]?.subject} onChange={setTags} />
    </BottomSheet>
  );
}
