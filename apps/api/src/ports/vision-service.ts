import type {
  HomeworkReading,
  MistakeReading,
  PageJob,
  PageReading,
  QuestionContent,
  TutorJob,
} from '@notebook/domain';

/** Recognition, classification and handwriting removal. A photo that cannot be used rejects with a `PhotoError`. */
export interface VisionService {
  readMistakes(job: PageJob, signal: AbortSignal): Promise<MistakeReading>;
  gradeHomework(job: PageJob, signal: AbortSignal): Promise<HomeworkReading>;
  restorePage(job: PageJob, signal: AbortSignal): Promise<PageReading>;
  /** All the text on a photo, printed or written, in reading order. */
  readText(photo: Uint8Array, signal: AbortSignal): Promise<string>;
}

/** Answers and explains what calculation cannot. It resolves to the content with its own part filled in. */
export interface Tutor {
  explain(job: TutorJob, signal: AbortSignal): Promise<QuestionContent>;
}
