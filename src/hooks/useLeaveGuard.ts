/** On a phone, every way out of a sheet already goes through its own closing. */
export function useLeaveGuard(_onLeave: (() => void) | null): void {}
