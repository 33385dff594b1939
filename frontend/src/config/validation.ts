import { config } from 'zod';

// The content policy forbids generated code, and zod would otherwise try it.
config({ jitless: true });
