import {useRef, useState} from 'react';
import {useBackKey} from '../components/useBackKey';
import {InPlay} from '../hooks/InPlay';
import type {Question} from '../hooks/useQuestion';
import {useEndedMatch, useLiveMatch} from '../hooks/useStores';
import type {Sport} from '../models/sport';
import {WatchDetail} from '../screens/watch/history/WatchDetail';
import {WatchHistory} from '../screens/watch/history/WatchHistory';
import {WatchMatch} from '../screens/watch/match/WatchMatch';
import {WatchMenu} from '../screens/watch/menu/WatchMenu';
import {WatchRuleEditor} from '../screens/watch/menu/WatchRuleEditor';
import {StackedPage} from '../screens/watch/parts/StackedPage';
import {useShell} from '../screens/watch/parts/shell';
import {OpenQuestion} from '../screens/watch/parts/WithQuestion';
import {WatchPicker} from '../screens/watch/picker/WatchPicker';
import {WatchSettings} from '../screens/watch/settings/WatchSettings';
import {WatchSetup} from '../screens/watch/setup/WatchSetup';
import {WatchStatistics} from '../screens/watch/statistics/WatchStatistics';
import {WatchSummary} from '../screens/watch/summary/WatchSummary';
import {isInPlay} from '../store/live/liveMatch';
import {SwipeBack} from './SwipeBack';

type WatchRoute =
  | {
      name:
        | 'picker'
        | 'match'
        | 'menu'
        | 'rules'
        | 'history'
        | 'statistics'
        | 'settings';
    }
  | {name: 'setup'; sport: Sport}
  | {name: 'detail'; id: string};

const HOME: WatchRoute[] = [{name: 'picker'}];
/** Nothing lies under a match, so a tap redraws nothing else. */
const SCORING: WatchRoute[] = [{name: 'match'}];

/** The watch's own small stack. Under React Navigation, Wear OS's swipe back would quit the app. */
export function WatchNavigator() {
  const shell = useShell();
  const playing = useLiveMatch(isInPlay);
  const ended = useEndedMatch();
  const dismiss = useLiveMatch(state => state.dismiss);
  const [chosen, setStack] = useState(SCORING);
  const question = useRef<Question>(null);

  // Once a match is over its pages close: the summary shows, and after that Home.
  const afterMatch = ended ? SCORING : HOME;
  const stack = chosen[0]?.name === 'match' && !playing ? afterMatch : chosen;
  const isScoring = playing && stack.at(-1)?.name === 'match';
  const push = (route: WatchRoute) => setStack([...stack, route]);
  const pop = () => setStack(stack.slice(0, -1));
  const toScore = () => setStack(SCORING);

  function goBack() {
    if (question.current) question.current.cancel();
    else if (stack.length > 1) pop();
    else if (ended) dismiss();
    else if (isScoring) push({name: 'menu'});
    else shell.exit();
  }

  useBackKey(goBack);

  function screenFor(route: WatchRoute) {
    switch (route.name) {
      case 'picker':
        return (
          <WatchPicker
            onPick={sport => push({name: 'setup', sport})}
            onResume={toScore}
            onOpen={name => push({name})}
          />
        );
      case 'setup':
        return <WatchSetup sport={route.sport} onStarted={toScore} />;
      case 'match':
        return ended ? (
          <WatchSummary record={ended} />
        ) : (
          <WatchMatch onMenu={() => push({name: 'menu'})} />
        );
      case 'menu':
        return (
          <InPlay>
            {match => (
              <WatchMenu
                match={match}
                onClose={toScore}
                onEditRules={() => push({name: 'rules'})}
                onHome={() => setStack(HOME)}
              />
            )}
          </InPlay>
        );
      case 'rules':
        return (
          <InPlay>
            {({record}) => (
              <WatchRuleEditor
                record={record}
                onSaved={toScore}
                onCancel={pop}
              />
            )}
          </InPlay>
        );
      case 'history':
        return <WatchHistory onOpen={id => push({name: 'detail', id})} />;
      case 'detail':
        return <WatchDetail id={route.id} onGone={pop} />;
      case 'statistics':
        return <WatchStatistics />;
      case 'settings':
        return <WatchSettings />;
    }
  }

  return (
    <SwipeBack enabled={!isScoring} onBack={goBack}>
      <OpenQuestion value={question}>
        {stack.map(route => (
          <StackedPage
            key={ended ? 'summary' : route.name}
            covered={route !== stack.at(-1)}>
            {screenFor(route)}
          </StackedPage>
        ))}
      </OpenQuestion>
    </SwipeBack>
  );
}
