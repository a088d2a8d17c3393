/** Keys are named as in `KeyboardEvent.key`. */
export interface KeyHandlers {
  /** Returns whether it used the key. A held key repeats. */
  onKeyDown: (key: string, shift: boolean) => boolean;
  onKeyUp?: (key: string) => void;
  /** The focus has gone, so keys that are still down will never be reported as up. */
  onBlur?: () => void;
  /** A browser's screen reader has pressed it, which sends neither a key nor a touch. */
  onActivate?: () => void;
}
