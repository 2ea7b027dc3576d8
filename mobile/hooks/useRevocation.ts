import { useEffect } from 'react';
import { revokeLeftover } from '@/lib/session/revocation';
import { useConnection } from '@/lib/stores/connection.store';

const REVOCATION_RETRY = 10_000;

/** Revokes a token that was signed out of while offline, as soon as the server answers. */
export function useRevocation(): void {
  const { hasNetwork, serverAnswers } = useConnection();
  useEffect(() => {
    if (!hasNetwork) return;
    void revokeLeftover();
    if (serverAnswers) return;
    const timer = setInterval(() => void revokeLeftover(), REVOCATION_RETRY);
    return () => clearInterval(timer);
  }, [hasNetwork, serverAnswers]);
}
