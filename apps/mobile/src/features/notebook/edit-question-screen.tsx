import { differingFields, type Question, type QuestionEdit } from '@notebook/domain';
import { type ReactElement, useState } from 'react';
import { useData } from '../../data/index.ts';
import { useCommonStrings, useLanguage } from '../../i18n/index.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { Button, Card, Screen, useDiscardGuard } from '../../ui/index.ts';
import { withUnsavedEdit } from '../question/answer.ts';
import { QuestionForm } from '../question/question-form.tsx';
import { QuestionPicture } from '../question/question-picture.tsx';
import { useQuestionStrings } from '../question/strings.ts';
import { WithPieces } from '../question/with-pieces.tsx';
import { WithQuestion } from '../question/with-question.tsx';

export function EditQuestionScreen({ route }: ScreenProps<'EditQuestion'>): ReactElement {
  return <WithQuestion {...route.params}>{(question) => <Editor question={question} />}</WithQuestion>;
}

/** Only touched fields are saved, so what arrives meanwhile, such as a tutor's explanation, is kept. */
function Editor({ question }: { question: Question }): ReactElement {
  const t = useQuestionStrings();
  const common = useCommonStrings();
  const language = useLanguage();
  const navigator = useNavigator();
  const { questions } = useData();
  const [edit, setEdit] = useState<QuestionEdit>({});
  const release = useDiscardGuard(differingFields<QuestionEdit>(edit, question, Object.keys(edit)).length > 0);

  // A picture is added on a screen of its own, which stores it at once, so here only removals wait for Save.
  const [pictures, setPictures] = useState(question.answerPictures);
  if (pictures !== question.answerPictures) {
    const added = question.answerPictures.filter(({ imageKey }) => !pictures.some((had) => had.imageKey === imageKey));
    setPictures(question.answerPictures);
    if (edit.answerPictures) setEdit({ ...edit, answerPictures: [...edit.answerPictures, ...added] });
  }

  async function save(): Promise<void> {
    await questions.edit(question.id, edit);
    release();
    navigator.goBack();
  }

  return (
    <Screen kind="modal" title={t('editTitle')} footer={<Button label={common('save')} onPress={save} />}>
      <Card flush>
        <WithPieces original pieces={question.pieces}>
          <QuestionPicture original question={question} />
        </WithPieces>
      </Card>
      <QuestionForm
        target={{ questionId: question.id }}
        value={withUnsavedEdit(question, edit, language)}
        onChange={(change) => setEdit((before) => ({ ...before, ...change }))}
      />
    </Screen>
  );
}
