import {clsx} from 'clsx';
import {useRef} from 'react';
import {useStore} from 'zustand';
import {conditions, WATCH_MODELS} from '../conditions';
import {openWatchApp, useDevices} from './useDevices';

const STRAP = 'h-20 w-32 from-[#2A2D33] to-transparent';

export function WatchCase() {
  const model = useStore(conditions, state => state.watchModel);
  const {watch: launch, watchIsOpen} = useDevices();
  const frame = useRef<HTMLIFrameElement>(null);
  const {size, isRound} = WATCH_MODELS[model];
  const screen = {width: size, height: size, borderRadius: isRound ? size : 20};

  return (
    <div className="flex flex-col items-center">
      <div className={clsx(STRAP, '-mb-6 bg-gradient-to-t')} />
      <div
        className={clsx(
          'relative z-10 border-4 border-[#4A4D55] bg-[#000] p-2.5 shadow-2xl',
          isRound ? 'rounded-full' : 'rounded-[36px]',
        )}
        onWheel={({deltaY}) =>
          frame.current?.contentWindow?.postMessage({crown: deltaY / 2})
        }>
        <div
          data-testid="crown"
          title="Turn with the mouse wheel"
          className="absolute -right-4 top-1/2 -mt-5 h-10 w-3 rounded-r-[6px] bg-[#4A4D55]"
        />
        {watchIsOpen ? (
          <iframe
            key={`${model}${launch}`}
            ref={frame}
            title="Watch"
            src="watch.html"
            style={screen}
          />
        ) : (
          <button
            onClick={openWatchApp}
            style={screen}
            className="flex flex-col items-center justify-center gap-2 font-medium text-body text-chalk">
            <img src="icons/favicon.svg" alt="" className="size-16" />
            Open Tapside
          </button>
        )}
      </div>
      <div className={clsx(STRAP, '-mt-6 bg-gradient-to-b')} />
    </div>
  );
}
