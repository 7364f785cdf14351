import {View} from 'react-native';
import {Label} from '../../../components/Label';
import {PillButton} from '../../../components/PillButton';
import type {Question} from '../../../hooks/useQuestion';
import {Sheet} from './Sheet';

export const QuestionBody = ({question}: {question: Question}) => (
  <View className="gap-2">
    <Label tone="quiet" className="mb-3">
      {question.body}
    </Label>
    {question.answers.map(answer => (
      <PillButton key={answer.label} {...answer} />
    ))}
  </View>
);

export const QuestionSheet = ({question}: {question: Question | null}) =>
  question && (
    <Sheet title={question.title} onClose={question.cancel}>
      <QuestionBody question={question} />
    </Sheet>
  );
