import {createNativeEvent} from './nativeEvent';

const NO_NEWS = {
  heartRate: null,
  avgHr: null,
  maxHr: null,
  totalKcal: null,
  ended: false,
};

/** Health Services, which outlives the app. Each `launch` returns a new process's native module. */
export function createFakeHealthServices() {
  const missed = [];
  let deliver;

  const health = {
    installed: true,
    supportedTypes: [
      'TENNIS',
      'BADMINTON',
      'SQUASH',
      'TABLE_TENNIS',
      'VOLLEYBALL',
      'WORKOUT',
    ],
    owner: 'nobody',
    begun: [],
    serviceRunning: false,
    /** What follows `end`, a moment after it resolves. Null if nothing does. */
    finalUpdate: {},

    report(news) {
      const update = {...NO_NEWS, ...news};
      if (update.ended) health.serviceRunning = false;
      if (deliver) deliver(update);
      else missed.push(update);
    },

    handTo(owner) {
      if (health.owner === 'thisApp') health.report({ended: true});
      health.owner = owner;
    },

    launch() {
      const onUpdate = createNativeEvent();
      deliver = undefined;
      return {
        onUpdate,
        async listen() {
          if (!health.installed) throw new Error('Cannot bind the service');
          deliver = onUpdate.emit;
          missed.splice(0).forEach(deliver);
        },
        getOwner: async () => health.owner,
        getSupportedTypes: async () => health.supportedTypes,
        async begin(type, heartRate, calories) {
          health.handTo('thisApp');
          health.begun.push({type, heartRate, calories});
        },
        async keepAlive() {
          health.serviceRunning = true;
        },
        async end() {
          if (health.owner !== 'thisApp') throw new Error('No exercise to end');
          health.owner = 'nobody';
          if (health.finalUpdate)
            setTimeout(health.report, 0, {...health.finalUpdate, ended: true});
        },
      };
    },
  };
  return health;
}
