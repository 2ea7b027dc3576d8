import { z } from 'zod';

// zod would compile its checks with `eval`, which the content security policy forbids. Import this before any schema.
z.config({ jitless: true });
