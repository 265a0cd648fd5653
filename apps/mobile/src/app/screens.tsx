import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useSession } from '../data/index.ts';
import { Stack } from '../navigation/stack.tsx';
import { useColors } from '../ui/index.ts';
import { Home } from './home.tsx';
import { later } from './later.tsx';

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
            <Stack.Screen name="Paywall" component={later('PaywallScreen')} />
            <Stack.Screen name="Profile" component={later('ProfileScreen')} />
            <Stack.Screen name="Note" component={later('NoteScreen')} />
            <Stack.Screen name="Scanner" component={later('ScannerScreen')} />
            <Stack.Screen name="Capture" component={later('CaptureScreen')} />
            <Stack.Screen name="Captures" component={later('CapturesScreen')} />
            <Stack.Screen name="BoxQuestions" component={later('BoxQuestionsScreen')} />
            <Stack.Screen name="AnswerKey" component={later('AnswerKeyScreen')} />
            <Stack.Screen name="TouchUp" component={later('TouchUpScreen')} />
            <Stack.Screen name="TouchUpPiece" component={later('TouchUpPieceScreen')} />
            <Stack.Screen name="AddPicture" component={later('AddPictureScreen')} />
            <Stack.Screen name="Paper" component={later('PaperScreen')} />
            <Stack.Screen name="Question" component={later('QuestionScreen')} />
            <Stack.Screen name="Redo" component={later('RedoScreen')} />
            <Stack.Screen name="EditQuestion" component={later('EditQuestionScreen')} />
            <Stack.Screen name="Zoom" component={later('ZoomScreen')} />
            <Stack.Screen name="Similar" component={later('SimilarScreen')} />
            <Stack.Screen name="NewSheet" component={later('NewSheetScreen')} />
            <Stack.Screen name="Sheet" component={later('SheetScreen')} />
            <Stack.Screen name="Sheets" component={later('SheetsScreen')} />
            <Stack.Screen name="WeakPoints" component={later('WeakPointsScreen')} />
          </Stack.Group>
        )}
        <Stack.Group navigationKey={session}>
          {session !== 'first-launch' && <Stack.Screen name="SignIn" component={later('SignInScreen')} />}
          <Stack.Screen name="Welcome" component={later('WelcomeScreen')} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
