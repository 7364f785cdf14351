import {t} from 'i18next';
import {useState} from 'react';
import type {Action} from '../components/PillButton';

/** What a hook asks of the player. The watch shows it as a page, the phone as a sheet. */
export interface Question {
  title: string;
  body: string;
  answers: Action[];
  cancel(): void;
}

export type Ask = (title: string, body: string, answers: Action[]) => void;

/** One question at a time. Any answer closes it, and Cancel is always the last. */
export function useQuestion(): {question: Question | null; ask: Ask} {
  const [question, setQuestion] = useState<Question | null>(null);
  const cancel = () => setQuestion(null);

  const closing = (answer: Action): Action => ({
    ...answer,
    onPress() {
      cancel();
      answer.onPress();
    },
  });

  const ask: Ask = (title, body, answers) => {
    // Where every answer destroys something, the safe choice is the one that stands out.
    const variant = answers.every(answer => answer.variant === 'danger')
      ? 'solid'
      : 'soft';
    setQuestion({
      title,
      body,
      cancel,
      answers: [
        ...answers.map(closing),
        {label: t('action.cancel'), variant, onPress: cancel},
      ],
    });
  };

  return {question, ask};
}
