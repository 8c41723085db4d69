import { z } from 'zod';

// The content security policy forbids eval, which zod otherwise tries when its first schema is made.
z.config({ jitless: true });
