import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useSession } from '../data/index.ts';
import { CapturesScreen } from '../features/captures/captures-screen.tsx';
import { BoxQuestionsScreen } from '../features/crop/box-questions-screen.tsx';
import { AnswerKeyScreen } from '../features/homework/answer-key-screen.tsx';
import { ProfileScreen } from '../features/me/profile-screen.tsx';
import { EditQuestionScreen } from '../features/notebook/edit-question-screen.tsx';
import { QuestionScreen } from '../features/notebook/question-screen.tsx';
import { NoteScreen } from '../features/notes/note-screen.tsx';
import { PaperScreen } from '../features/papers/paper-screen.tsx';
import { PaywallScreen } from '../features/paywall/paywall-screen.tsx';
import { ZoomScreen } from '../features/question/zoom-screen.tsx';
import { RedoScreen } from '../features/redo/redo-screen.tsx';
import { SimilarScreen } from '../features/redo/similar-screen.tsx';
import { CaptureScreen } from '../features/result/capture-screen.tsx';
import { AddPictureScreen } from '../features/review/add-picture-screen.tsx';
import { ScannerScreen } from '../features/scanner/scanner-screen.tsx';
import { NewSheetScreen } from '../features/sheets/new-sheet-screen.tsx';
import { SheetScreen } from '../features/sheets/sheet-screen.tsx';
import { SheetsScreen } from '../features/sheets/sheets-screen.tsx';
import { SignInScreen } from '../features/sign-in/sign-in-screen.tsx';
import { TouchUpPieceScreen } from '../features/touch-up/touch-up-piece-screen.tsx';
import { TouchUpScreen } from '../features/touch-up/touch-up-screen.tsx';
import { WeakPointsScreen } from '../features/weak-points/weak-points-screen.tsx';
import { WelcomeScreen } from '../features/welcome/welcome-screen.tsx';
import { Stack } from '../navigation/stack.tsx';
import { useColors } from '../ui/index.ts';
import { Home } from './home.tsx';

/** The session decides which screens exist, so signing in or out needs no navigation. The first one listed opens. */
export function Screens(): ReactElement {
  const session = useSession();
  const { canvas, accent, text, line } = useColors();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: canvas, card: canvas, primary: accent, text, border: line },
    }),
    [canvas, accent, text, line],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator>
        {session !== 'first-launch' && session !== 'signed-out' && (
          <Stack.Group>
            <Stack.Screen name="Home" component={Home} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="Note" component={NoteScreen} />
            <Stack.Screen name="Scanner" component={ScannerScreen} />
            <Stack.Screen name="Capture" component={CaptureScreen} />
            <Stack.Screen name="Captures" component={CapturesScreen} />
            <Stack.Screen name="BoxQuestions" component={BoxQuestionsScreen} />
            <Stack.Screen name="AnswerKey" component={AnswerKeyScreen} />
            <Stack.Screen name="TouchUp" component={TouchUpScreen} />
            <Stack.Screen name="TouchUpPiece" component={TouchUpPieceScreen} />
            <Stack.Screen name="AddPicture" component={AddPictureScreen} />
            <Stack.Screen name="Paper" component={PaperScreen} />
            <Stack.Screen name="Question" component={QuestionScreen} />
            <Stack.Screen name="Redo" component={RedoScreen} />
            <Stack.Screen name="EditQuestion" component={EditQuestionScreen} />
            <Stack.Screen name="Zoom" component={ZoomScreen} />
            <Stack.Screen name="Similar" component={SimilarScreen} />
            <Stack.Screen name="NewSheet" component={NewSheetScreen} />
            <Stack.Screen name="Sheet" component={SheetScreen} />
            <Stack.Screen name="Sheets" component={SheetsScreen} />
            <Stack.Screen name="WeakPoints" component={WeakPointsScreen} />
          </Stack.Group>
        )}
        <Stack.Group navigationKey={session}>
          {session !== 'first-launch' && <Stack.Screen name="SignIn" component={SignInScreen} />}
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
