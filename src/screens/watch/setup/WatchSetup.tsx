import {useTranslation} from 'react-i18next';
import {PillButton} from '../../../components/PillButton';
import {useMatchSetup} from '../../../hooks/useMatchSetup';
import type {Sport} from '../../../models/sport';
import {WatchFields} from '../parts/WatchFields';
import {WatchPage} from '../parts/WatchPage';
import {WatchNote} from '../parts/WatchText';

export function WatchSetup({
  sport,
  onStarted,
}: {
  sport: Sport;
  onStarted(): void;
}) {
  const {t} = useTranslation();
  const {
    title,
    rulesInWords,
    start,
    attempts,
    firstServer,
    preset,
    ruleFields,
    options,
  } = useMatchSetup(sport, onStarted);

  return (
    <WatchPage title={title}>
      <WatchNote numberOfLines={2}>{rulesInWords}</WatchNote>
      <PillButton label={t('setup.start')} variant="lime" onPress={start} />
      <WatchFields
        fields={[firstServer, ...(preset ? [preset] : []), ...ruleFields]}
        attempts={attempts}
      />
      <WatchFields fields={options} />
      <PillButton
        label={t('setup.play')}
        icon="play"
        variant="lime"
        onPress={start}
      />
    </WatchPage>
  );
}
