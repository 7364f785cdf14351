import {createWearLink} from '../../platform/native/wearLink';
import {linkContract, listenTo, settle} from './contracts/link';
import {createFakeWearable} from './fakes/wearable';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const nearby = id => ({id, isNearby: true});
const viaCloud = id => ({id, isNearby: false});

function arrange(...nodes) {
  const wearable = createFakeWearable(nodes);
  return {wearable, link: createWearLink(wearable.module)};
}

linkContract(() => {
  const {wearable, link} = arrange(nearby('watch'));
  return {
    link,
    disable: () => (wearable.installed = false),
    peer: {
      send: text => wearable.receive('watch', text),
      received: () => wearable.sent.map(message => message.text),
      setInReach: inReach =>
        wearable.announce(inReach ? [nearby('watch')] : []),
    },
  };
});

test('delivers what arrived while the app was closed, though its sender has left', async () => {
  const {wearable, link} = arrange();
  wearable.receive('watch', 'first');
  wearable.receive('watch', 'second');

  expect(await listenTo(link)).toMatchObject({
    messages: ['first', 'second'],
    connections: [],
  });
});

test('keeps to one watch, and ignores a second', async () => {
  const {wearable, link} = arrange(nearby('mine'));
  const heard = await listenTo(link);
  wearable.announce([nearby('spare'), nearby('mine')]);
  wearable.receive('spare', 'from the spare');
  wearable.receive('mine', 'from mine');
  await link.send('hello');

  expect(heard).toMatchObject({messages: ['from mine'], connections: [true]});
  expect(wearable.sent).toEqual([{nodeId: 'mine', text: 'hello'}]);
});

test('reports a move to the second watch as a new connection', async () => {
  const {wearable, link} = arrange(nearby('mine'), nearby('spare'));
  const heard = await listenTo(link);
  wearable.announce([nearby('spare')]);
  await link.send('hello');

  expect(heard.connections).toEqual([true, false, true]);
  expect(wearable.sent).toEqual([{nodeId: 'spare', text: 'hello'}]);
});

test('does not send to a peer that has silently moved to the cloud', async () => {
  const {wearable, link} = arrange(nearby('watch'));
  await listenTo(link);
  wearable.nodes = [viaCloud('watch')];

  await expect(link.send('hello')).rejects.toThrow('out of reach');
  expect(wearable.sent).toEqual([]);
});

test('finds a peer that has silently come back from the cloud', async () => {
  const {wearable, link} = arrange(viaCloud('watch'));
  const heard = await listenTo(link);
  expect(heard.connections).toEqual([]);

  wearable.nodes = [nearby('watch')];
  await jest.advanceTimersByTimeAsync(15_000);
  expect(heard.connections).toEqual([true]);
});

test('connects once Play services becomes available', async () => {
  const {wearable, link} = arrange(nearby('watch'));
  wearable.installed = false;
  const heard = await listenTo(link);
  wearable.installed = true;
  await jest.advanceTimersByTimeAsync(15_000);

  expect(heard.connections).toEqual([true]);
});

test('carries on after an unreadable inbox', async () => {
  const {wearable, link} = arrange(nearby('watch'));
  jest
    .spyOn(wearable.module, 'drainInbox')
    .mockRejectedValueOnce(new Error('EIO'));
  const heard = await listenTo(link);
  wearable.receive('watch', 'hello');
  await settle();

  expect(heard.messages).toEqual(['hello']);
});

test('leaves the inbox alone, and stops polling, once nobody listens', async () => {
  const {wearable, link} = arrange(nearby('watch'));
  const heard = await listenTo(link);
  wearable.receive('watch', 'for later');
  heard.stop();
  await settle();

  expect(jest.getTimerCount()).toBe(0);
  expect((await listenTo(link)).messages).toEqual(['for later']);
});
