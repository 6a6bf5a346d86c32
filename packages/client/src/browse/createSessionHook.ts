import { useSession } from '../hooks/ClientProvider';
import type { Session } from '../session/session';

/** Creates a hook that returns one value per session. Sign-out releases it with the session. */
export function createSessionHook<Value>(createValue: (session: Session) => Value): () => Value {
  const valuesBySession = new WeakMap<Session, Value>();

  function getValue(session: Session): Value {
    const value = valuesBySession.get(session) ?? createValue(session);
    valuesBySession.set(session, value);
    return value;
  }

  return function useSessionValue() {
    return getValue(useSession());
  };
}
