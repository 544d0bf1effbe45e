import type { Answer, Question } from './question';
import { showQuestion } from './question-host';

const unanswered = new Set<(answer: Answer) => void>();

export function choose(question: Question): Promise<Answer> {
  let answer: (answer: Answer) => void;
  const answered = new Promise<Answer>((resolve) => unanswered.add((answer = resolve)));
  const hide = showQuestion(question, answer!);
  return answered.finally(() => {
    unanswered.delete(answer);
    hide();
  });
}

export async function confirm(question: Omit<Question, 'alternative'>): Promise<boolean> {
  return (await choose(question)) === 'accept';
}

/** Declines every open question. */
export function dismissQuestions(): void {
  unanswered.forEach((answer) => answer(null));
}
