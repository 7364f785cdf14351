import {t} from 'i18next';
import {View} from 'react-native';
import {Label} from '../Label';
import {SetScores} from './SetScores';

/** The score that a rule change would lead to, and who would then serve or have won. */
export function ScorePreview({scores, next}: {scores: string[]; next: string}) {
  return (
    <View testID="preview" aria-live="polite" className="px-2 py-1">
      <Label size="small" tone="quiet" className="text-center">
        {t('ruleEditor.preview')}
      </Label>
      <SetScores scores={scores} size="heading" centred />
      <Label
        size="small"
        weight="medium"
        tone="stakeText"
        className="text-center">
        {next}
      </Label>
    </View>
  );
}
