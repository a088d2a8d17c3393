export type EngineErrorCode = 'unsupported' | 'not-found' | 'unavailable';

const MESSAGES: Record<EngineErrorCode, string> = {
  unsupported: 'Unsupported on this device',
  'not-found': 'File not found',
  unavailable: 'The audio engine could not start',
};

/** A failure whose message can be shown to the user as it is. */
export class EngineError extends Error {
  constructor(
    readonly code: EngineErrorCode,
    message: string = MESSAGES[code],
  ) {
    super(message);
    this.name = 'EngineError';
  }
}
