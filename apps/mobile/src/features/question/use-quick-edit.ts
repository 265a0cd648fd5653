import type { QuestionEdit } from '@notebook/domain';
import { useData } from '../../data/index.ts';
import { useDescribeError } from '../../i18n/index.ts';
import { useToast } from '../../ui/index.ts';

/** For a tap that is stored at once, with no Save. */
export function useQuickEdit(questionId: string): (edit: QuestionEdit) => void {
  const { questions } = useData();
  const toast = useToast();
  const describe = useDescribeError();
  return (edit) => void questions.edit(questionId, edit).catch((error: unknown) => toast({ message: describe(error) }));
}
