/** The parts of React Native that the adapters and their libraries call, over a device that tests arrange. */
export const device = {};

export function resetDevice(overrides) {
  Object.assign(device, {
    apiLevel: 34,
    modules: {},
    granted: new Set(),
    /** The permissions named by each prompt so far. */
    prompts: [],
    answer: () => 'granted',
    ...overrides,
  });
}

async function requestMultiple(permissions) {
  const missing = permissions.filter(name => !device.granted.has(name));
  if (missing.length > 0) device.prompts.push(missing);

  const answers = {};
  for (const name of permissions) {
    answers[name] = missing.includes(name)
      ? await device.answer(name)
      : 'granted';
    if (answers[name] === 'granted') device.granted.add(name);
  }
  return answers;
}

export const PermissionsAndroid = {
  check: async name => device.granted.has(name),
  request: async name => (await requestMultiple([name]))[name],
  requestMultiple,
};

export const Platform = {
  get Version() {
    return device.apiLevel;
  },
};

export const TurboModuleRegistry = {
  get: name => device.modules[name] ?? null,
  getEnforcing(name) {
    if (!device.modules[name]) throw new Error(`${name} could not be found`);
    return device.modules[name];
  },
};

export const PixelRatio = {get: () => 2};
export const Share = {share: content => device.share(content)};
