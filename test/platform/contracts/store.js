/** What every KeyValueStore does. `arrange` returns an empty one and a way to fill its disk. */
export function storeContract(arrange) {
  test('reads a missing key as null', async () => {
    expect(await arrange().store.getItem('live')).toBeNull();
  });

  test('a batch replaces its own keys and leaves the rest', async () => {
    const {store} = arrange();
    await store.setMany({live: '1', settings: '2'});
    await store.setMany({live: '3'});

    expect((await store.getAllKeys()).sort()).toEqual(['live', 'settings']);
    expect(await store.getItem('live')).toBe('3');
    expect(await store.getItem('settings')).toBe('2');
  });

  test('a failed write rejects and changes nothing', async () => {
    const {store, fillDisk} = arrange();
    await store.setMany({live: '1'});
    fillDisk();

    await expect(store.setMany({live: '2', settings: '3'})).rejects.toThrow();
    expect(await store.getAllKeys()).toEqual(['live']);
    expect(await store.getItem('live')).toBe('1');
  });
}
