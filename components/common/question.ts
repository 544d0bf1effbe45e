export interface Question {
  title: string;
  message: string;
  accept: string;
  /** A second way to go ahead. */
  alternative?: string;
  decline?: string;
  /** Accepting destroys nothing. */
  harmless?: boolean;
}

/** Null if the question is declined or dismissed. */
export type Answer = 'accept' | 'alternative' | null;

/** Draws a question. Gives a way to take it off the screen. */
export type ShowQuestion = (question: Question, answer: (answer: Answer) => void) => () => void;
