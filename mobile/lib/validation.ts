// zod would compile its checks with `eval`, which the content security policy forbids.
// It reads this when it first loads. Calling `z.config` would load it at the start.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });
