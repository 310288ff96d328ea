import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

type IncomingFile = {
  /** A percent-encoded `file:` or `content:` URI. */
  uri: string;
  name: string;
};

/**
 * A native queue of the files that other apps send. React Native's Linking
 * misses the launch URL under the iOS scene life cycle, and Android's ACTION_SEND.
 */
export interface Spec extends TurboModule {
  /** Empties the queue. The first call starts `onFilesQueued` events. */
  dequeueFiles(): Promise<IncomingFile[]>;
  readonly onFilesQueued: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeIncomingFiles');
