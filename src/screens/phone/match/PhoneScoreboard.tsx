import {clsx} from 'clsx';
import {t} from 'i18next';
import {useWindowDimensions, View} from 'react-native';
import {Label} from '../../../components/Label';
import {useScoreboard} from '../../../hooks/useScoreboard';
import {useScoreLayout} from '../../../hooks/useScoreLayout';
import {useIsUnsaved} from '../../../hooks/useStores';
import {SIDES} from '../../../models/side';
import {dotted} from '../../../utils/phrases';
import {SpokenScore} from '../../scoring/SpokenScore';
import {Tally} from '../../scoring/Tally';
import {InkPill} from './InkPill';
import {PhoneZone} from './PhoneZone';

const LEAST_STACKED_DP = 480;

function RunningScore() {
  const title = useScoreboard(board => dotted(board.title, board.phase));
  const isUnsaved = useIsUnsaved();
  const sets = useScoreboard(board => board.finishedSets);
  return (
    <View className="mx-12 h-17 items-center justify-center">
      <Label
        headingLevel={1}
        size={12}
        tone={isUnsaved ? 'dangerText' : 'quiet'}>
        {dotted(title, isUnsaved && t('noticeInBrief.saveFailed'))}
      </Label>
      <View className="flex-row flex-wrap items-center justify-center gap-x-2">
        {sets?.map((set, index) => (
          <Label key={index} size={14} tone="quiet">
            {set}
          </Label>
        ))}
        <Tally size={22} />
      </View>
    </View>
  );
}

export function PhoneScoreboard() {
  const isTooLowToStack = useWindowDimensions().height < LEAST_STACKED_DP;
  const narrow =
    useScoreLayout('phoneLayout') === 'sideBySide' && !isTooLowToStack;
  return (
    <>
      <RunningScore />
      <View
        className={clsx(
          'flex-1 gap-3',
          (narrow || isTooLowToStack) && 'flex-row',
        )}>
        {SIDES.map(side => (
          <PhoneZone key={side} side={side} narrow={narrow} />
        ))}
        <View
          className={clsx(
            'pointer-events-none absolute inset-0 items-center gap-1',
            narrow ? 'pt-24' : 'justify-center',
          )}>
          <InkPill tone="stake" text={board => board.sharedBanner} />
          <InkPill tone="hint" icon="swap" text={board => board.hint} />
        </View>
      </View>
      <SpokenScore />
    </>
  );
}
