export interface Question {
  title: string;
  message: string;
  accept: string;
  decline?: string;
  /** Accepting destroys nothing. */
  harmless?: boolean;
}

const unanswered = new Set<(accepted: boolean) => void>();

/** `show` draws a question, and calls back with the answer. */
export function awaitAnswer(show: (answer: (accepted: boolean) => void) => void): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (accepted: boolean) => {
      unanswered.delete(answer);
      resolve(accepted);
    };
    unanswered.add(answer);
    show(answer);
  });
}

/** Answers no to every open question. A phone's alert cannot be closed from here, but its buttons then do nothing. */
export function dismissQuestions(): void {
  unanswered.forEach((answer) => answer(false));
}
