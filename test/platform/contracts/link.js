/** Lets pending promises run. It needs fake timers. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

export async function listenTo(link) {
  const heard = {messages: [], connections: []};
  heard.stop = link.subscribe({
    onMessage: text => heard.messages.push(text),
    onConnection: connected => heard.connections.push(connected),
  });
  await settle();
  return heard;
}

/** What every SyncLink does. `arrange` returns one, and the controls of a peer that is in reach. */
export function linkContract(arrange) {
  test('tells each subscriber of a peer already in reach', async () => {
    const {link} = arrange();
    const first = await listenTo(link);
    const second = await listenTo(link);

    expect([first.connections, second.connections]).toEqual([[true], [true]]);
  });

  test('carries text both ways', async () => {
    const {link, peer} = arrange();
    const heard = await listenTo(link);
    await link.send('6–4');
    peer.send('Zoë');
    await settle();

    expect(peer.received()).toEqual(['6–4']);
    expect(heard.messages).toEqual(['Zoë']);
  });

  test('reports a peer that vanishes and returns, and sends nothing in between', async () => {
    const {link, peer} = arrange();
    const heard = await listenTo(link);
    peer.setInReach(false);
    await settle();
    expect(heard.connections).toEqual([true, false]);
    await expect(link.send('lost')).rejects.toThrow('out of reach');

    peer.setInReach(true);
    await link.send('again');
    expect(heard.connections).toEqual([true, false, true]);
    expect(peer.received()).toEqual(['again']);
  });

  test('stays quiet and rejects on a device that cannot link', async () => {
    const {link, disable} = arrange();
    disable();
    const heard = await listenTo(link);

    await expect(link.send('hello')).rejects.toThrow('out of reach');
    expect(heard.connections).toEqual([]);
  });

  test('tells only those still subscribed', async () => {
    const {link, peer} = arrange();
    const left = await listenTo(link);
    const stayed = await listenTo(link);
    left.stop();
    peer.send('hello');
    await settle();

    expect([left.messages, stayed.messages]).toEqual([[], ['hello']]);
  });
}
