import { noop } from 'es-toolkit';
import { createContext, use, useState, type PropsWithChildren } from 'react';

const OverlapContext = createContext(0);
const SetOverlapContext = createContext<(overlap: number) => void>(noop);

export function ActionBarProvider({ children }: PropsWithChildren) {
  const [overlap, setOverlap] = useState(0);
  return (
    <SetOverlapContext value={setOverlap}>
      <OverlapContext value={overlap}>{children}</OverlapContext>
    </SetOverlapContext>
  );
}

/** Returns the height that the screen's `ActionBar` covers above an open keyboard, or 0. */
export function useActionBarOverlap(): number {
  return use(OverlapContext);
}

export function useSetActionBarOverlap(): (overlap: number) => void {
  return use(SetOverlapContext);
}
