import type { Box, CaptureMode, Limit, MediaKey, PieceRole, Rotation, Size } from '@notebook/domain';
import {
  type NavigationProp,
  type NavigatorScreenParams,
  type RouteProp,
  type StackActionHelpers,
  useNavigation,
} from '@react-navigation/native';
import type { PictureSource } from '../pictures/source.ts';

export type TabParams = {
  Notebook: undefined;
  Papers: undefined;
  Notes: undefined;
  Me: undefined;
};

/** A saved question, or a draft under review. */
export type QuestionTarget = { questionId: string } | { captureId: string; draftId: string };

/** Every screen that can be pushed, with what it is opened with. */
export type ScreenParams = {
  Home: NavigatorScreenParams<TabParams> | undefined;

  Welcome: undefined;
  SignIn: undefined;
  Profile: undefined;
  Paywall: { reason?: Limit | 'note'; next?: BlockedScreen } | undefined;
  Note: { noteId: string };

  Scanner: { mode?: CaptureMode; paperId?: string } | undefined;
  Capture: { captureId: string };
  Captures: undefined;
  AnswerKey: { captureId: string };
  BoxQuestions: {
    pages: { pageKey: MediaKey; size: Size; rotation?: Rotation; boxes?: Box[] }[];
    startAt?: number;
    /** The capture whose review lies underneath, and gives way to the new one. */
    replacesCaptureId?: string;
  };
  Paper: { paperId: string };
  TouchUp: QuestionTarget | { paperId: string; pageId: string };
  TouchUpPiece: { target: QuestionTarget; pieceId: string };
  AddPicture: { target: QuestionTarget; role: PieceRole | 'answer' };

  Question: { questionId: string };
  Redo: { questionIds?: string[]; resumeId?: string } | undefined;
  EditQuestion: { questionId: string };
  Zoom: { source: PictureSource; label: string };
  Similar: { questionId: string };
  Sheets: undefined;
  NewSheet: { questionIds: string[]; title?: string } | undefined;
  Sheet: { sheetId: string };
  WeakPoints: undefined;
};

/** A screen that the Paywall stands in front of, and opens once the user has subscribed. */
export type BlockedScreen =
  { name: 'Note'; params: ScreenParams['Note'] } | { name: 'Scanner'; params: ScreenParams['Scanner'] };

export interface ScreenProps<Name extends keyof ScreenParams> {
  route: RouteProp<ScreenParams, Name>;
}

export type Navigator = NavigationProp<ScreenParams> & StackActionHelpers<ScreenParams>;

export function useNavigator(): Navigator {
  return useNavigation<Navigator>();
}
