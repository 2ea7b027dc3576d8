import { useEffect, useState, type ReactNode } from 'react';
import { Loaded } from '@/components/shared/Loaded';

interface Answer<Data> {
  data: Data | undefined;
  error: Error | null;
}

interface LoadedForEditingProps<Data> {
  query: { refetch(): Promise<Answer<Data>> };
  children(data: Data): ReactNode;
}

/**
 * Fetches an item afresh, and then holds it still, so that an edit opens on what is stored and outlasts the
 * item's deletion. Offline it gives the cached copy, whose version protects a later save.
 */
export function LoadedForEditing<Data>({
  query: { refetch },
  children,
}: LoadedForEditingProps<Data>): ReactNode {
  const [answer, setAnswer] = useState<Answer<Data>>();
  useEffect(
    () => void (answer || refetch().then((fetched) => setAnswer((first) => first ?? fetched))),
    [answer, refetch],
  );
  const { data, error = null } = answer ?? {};
  return <Loaded query={{ data, error, refetch: () => setAnswer(undefined) }}>{children}</Loaded>;
}
