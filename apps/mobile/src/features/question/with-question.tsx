import type { Question } from '@notebook/domain';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactElement, useState } from 'react';
import { useQuestion } from '../../data/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { EmptyState, LoadingState, Screen } from '../../ui/index.ts';
import { useQuestionStrings } from './strings.ts';

interface WithQuestionProps {
  questionId: string;
  /** For a screen whose work would otherwise be lost. It goes on with the question as it last was. */
  outlastsDelete?: boolean;
  children(question: Question): ReactElement;
}

/** Stands in for a screen while its question loads, or once it has been deleted, perhaps on another phone. */
export function WithQuestion({ questionId, outlastsDelete, children }: WithQuestionProps): ReactElement {
  const t = useQuestionStrings();
  const navigator = useNavigator();
  const question = useQuestion(questionId);
  const [last, setLast] = useState(question);
  if (outlastsDelete && question && question !== last) setLast(question);
  const shown = outlastsDelete ? last : question;
  if (shown) return children(shown);
  const leave = { label: t('backToNotebook'), onPress: () => navigator.popTo('Home', { screen: 'Notebook' }) };
  return (
    <Screen>
      {question === null ? <EmptyState icon={FileX} title={t('gone')} action={leave} /> : <LoadingState />}
    </Screen>
  );
}
