import {
  createContext,
  useContext,
  useImperativeHandle,
  type ReactNode,
  type Ref,
} from 'react';
import {PillButton} from '../../../components/PillButton';
import type {Question} from '../../../hooks/useQuestion';
import {StackedPage} from './StackedPage';
import {WatchPage} from './WatchPage';
import {WatchNote} from './WatchText';

/** Where the navigator finds the open question, so that going back cancels it and no more. */
export const OpenQuestion = createContext<Ref<Question>>(null);

function QuestionPage({question}: {question: Question}) {
  useImperativeHandle(useContext(OpenQuestion), () => question);
  return (
    <StackedPage covered={false}>
      <WatchPage title={question.title}>
        <WatchNote>{question.body}</WatchNote>
        {question.answers.map(answer => (
          <PillButton key={answer.label} {...answer} />
        ))}
      </WatchPage>
    </StackedPage>
  );
}

/** Shows a question in place of a page. The page waits underneath, scrolled to where it was. */
export function WithQuestion({
  question,
  children,
}: {
  question: Question | null;
  children: ReactNode;
}) {
  return (
    <>
      <StackedPage covered={question !== null}>{children}</StackedPage>
      {question && <QuestionPage question={question} />}
    </>
  );
}
