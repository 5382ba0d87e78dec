// The content security policy forbids the code that zod would generate. This is zod's own way to
// be told so before it loads, which keeps it out of the first download.
globalThis.__zod_globalConfig = { jitless: true };
