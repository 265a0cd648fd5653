import type { Question } from '@notebook/domain';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useQuestion } from '../../data/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { EmptyState, LoadingState, Screen } from '../../ui/index.ts';
import { useQuestionStrings } from './strings.ts';

interface WithQuestionProps {
  questionId: string;
  children(question: Question): ReactElement;
}

/** Stands in for a screen while its question loads, or once it has been deleted, perhaps on another phone. */
export function WithQuestion({ questionId, children }: WithQuestionProps): ReactElement {
  const t = useQuestionStrings();
  const navigator = useNavigator();
  const question = useQuestion(questionId);
  if (question) return children(question);
  const leave = { label: t('backToNotebook'), onPress: () => navigator.popTo('Home', { screen: 'Notebook' }) };
  return (
    <Screen>
      {question === null ? <EmptyState icon={FileX} title={t('gone')} action={leave} /> : <LoadingState />}
    </Screen>
  );
}
