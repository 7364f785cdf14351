import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type WearNode = {
  id: string;
  /** False when the only route to it is through the cloud. */
  isNearby: boolean;
};

type InboxMessage = {nodeId: string; text: string};

/** Play services' Wearable API, on the watch and on Android phones. */
export interface Spec extends TurboModule {
  /** Turns both events on. Rejects on a device without the Wearable API. */
  listen(): Promise<void>;
  /** The reachable devices that run the other half of Tapside. */
  getNodes(): Promise<WearNode[]>;
  send(nodeId: string, text: string): Promise<void>;
  /** Removes and returns what has arrived, whether or not the app was open, oldest first. */
  drainInbox(): Promise<InboxMessage[]>;
  readonly onNodesChanged: CodegenTypes.EventEmitter<void>;
  readonly onInboxChanged: CodegenTypes.EventEmitter<void>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('WearLinkAndroid');
