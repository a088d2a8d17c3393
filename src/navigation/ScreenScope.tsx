import type { ReactElement, ReactNode } from 'react';

export interface ScreenScopeProps {
  routeKey: string;
  children: ReactNode;
}

/** A phone's own navigation keeps the focus within the screen on top. */
export function ScreenScope({ children }: ScreenScopeProps): ReactElement {
  return <>{children}</>;
}
