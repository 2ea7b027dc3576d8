import { useEffect } from 'react';
import { create } from 'zustand';
import { ApiFailure } from '@/lib/api/http';
import { OutdatedApp } from '@/lib/i18n/failures';
import { downloadScript } from './download';

interface Download<Module> {
  data: Module | undefined;
  error: Error | null;
  /** Settles once the module is here or has failed to come. It never rejects. */
  refetch(): Promise<void>;
}

interface LateModule<Module> {
  load(): Promise<void>;
  /** Loads it only if an earlier try has failed. */
  retry(): void;
  /** Resolves when the first try has ended, well or not. */
  tried: Promise<void>;
  /** Loads the module, and has the shape that `Loaded` takes. */
  useModule(): Download<Module>;
}

/** Script that a browser downloads apart from the rest. Unlike with `React.lazy`, a failure can be tried again. */
export function lateModule<Module>(download: () => Promise<Module>): LateModule<Module> {
  const useDownload = create<Download<Module>>(() => ({ data: undefined, error: null, refetch: load }));

  async function load(): Promise<void> {
    if (useDownload.getState().data) return;
    useDownload.setState({ error: null });
    useDownload.setState(
      await downloadScript(download).then(
        (data) => ({ data }),
        (error: unknown) => ({ error: error instanceof OutdatedApp ? error : new ApiFailure('offline') }),
      ),
    );
  }

  function useModule(): Download<Module> {
    useEffect(() => void load(), []);
    return useDownload();
  }

  return {
    load,
    useModule,
    retry: () => void (useDownload.getState().error && load()),
    tried: new Promise((resolve) => useDownload.subscribe(({ data, error }) => (data ?? error) && resolve())),
  };
}
