import type {ReactNode} from 'react';
import {PillButton, type Question} from '../../../components/PillButton';
import {Layer} from './Layer';
import {WatchPage} from './WatchPage';
import {WatchNote} from './WatchText';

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
      <Layer covered={question !== null}>{children}</Layer>
      {question && (
        <Layer covered={false}>
          <WatchPage title={question.title}>
            <WatchNote>{question.body}</WatchNote>
            {question.answers.map(answer => (
              <PillButton key={answer.label} {...answer} />
            ))}
          </WatchPage>
        </Layer>
      )}
    </>
  );
}
