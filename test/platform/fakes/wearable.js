import {createNativeEvent} from './nativeEvent';

/** Play services on one device, with the link's native module as `module`. */
export function createFakeWearable(initialNodes = []) {
  const onNodesChanged = createNativeEvent();
  const onInboxChanged = createNativeEvent();
  let listening = false;

  function requireApi() {
    if (!wearable.installed) throw new Error('Wearable.API is not available');
  }

  const wearable = {
    installed: true,
    nodes: initialNodes,
    inbox: [],
    sent: [],

    announce(nodes) {
      wearable.nodes = nodes;
      if (listening) onNodesChanged.emit();
    },
    receive(nodeId, text) {
      wearable.inbox.push({nodeId, text});
      if (listening) onInboxChanged.emit();
    },

    module: {
      onNodesChanged,
      onInboxChanged,
      async listen() {
        requireApi();
        listening = true;
      },
      async getNodes() {
        requireApi();
        return wearable.nodes;
      },
      async send(nodeId, text) {
        requireApi();
        wearable.sent.push({nodeId, text});
      },
      drainInbox: async () => wearable.inbox.splice(0),
    },
  };
  return wearable;
}
