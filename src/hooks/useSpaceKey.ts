/** Calls back on the space bar while this screen is on top. Phones have media keys instead. */
export function useSpaceKey(_onSpace: () => void): void {}
