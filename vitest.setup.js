// A worker serves many test files, so that it loads the packages once. Each file still gets our own modules afresh.
import { vi } from 'vitest';

vi.resetModules();
vi.restoreAllMocks();
vi.useRealTimers();
