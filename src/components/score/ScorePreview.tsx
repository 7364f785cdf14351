import {t} from 'i18next';
import {View} from 'react-native';
import {Label} from '../Label';
import {SetScores} from './SetScores';

/** The score that a rule change would lead to, and the result if it decides the match. */
export function ScorePreview({
  scores,
  outcome,
}: {
  scores: string[];
  outcome: string | null;
}) {
  return (
    <View testID="preview" aria-live="polite" className="px-2 py-1">
      <Label size="small" tone="quiet" className="text-center">
        {t('ruleEditor.preview')}
      </Label>
      <SetScores scores={scores} size="heading" centred />
      {outcome !== null && (
        <Label
          size="small"
          weight="semibold"
          tone="stakeText"
          className="text-center">
          {outcome}
        </Label>
      )}
    </View>
  );
}
