import {t} from 'i18next';
import {useState} from 'react';
import {Label} from '../../../components/Label';
import type {HistoryEntry} from '../../../models/digest';
import {dotted} from '../../../utils/phrases';
import {outcomeOf, writeSets} from '../../../utils/scoreWords';
import {writeDate, writeDuration} from '../../../utils/time';
import {Card} from '../parts/Card';
import {RoundButton} from '../parts/RoundButton';
import {usePhone} from '../parts/services';
import {Sheet} from '../parts/Sheet';

/** Shares the result, and never the workout figures. */
export function ShareButton({entry: {match, digest}}: {entry: HistoryEntry}) {
  const {shareText} = usePhone();
  const [failed, setFailed] = useState(false);

  const text = [
    t(`detail.shared.${outcomeOf(match)}`, {
      name: match.opponentLabel,
      scores: writeSets(digest).join(', '),
    }),
    dotted(
      t(`sport.${match.sport}`),
      writeDate(match.startedAt, 'dayAndYear'),
      writeDuration(match.durationSec),
    ),
  ].join('\n');

  return (
    <>
      <RoundButton
        icon="share"
        label={t('detail.share')}
        onPress={() => shareText(text).catch(() => setFailed(true))}
      />
      {failed && (
        <Sheet title={t('detail.share')} onClose={() => setFailed(false)}>
          <Label tone="quiet">{t('detail.shareFailed')}</Label>
          <Card>
            <Label selectable weight="medium">
              {text}
            </Label>
          </Card>
        </Sheet>
      )}
    </>
  );
}
