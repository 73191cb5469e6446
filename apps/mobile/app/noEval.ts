import { z } from "zod";

// The page's content security policy forbids the compiled checks that zod would otherwise try.
z.config({ jitless: true });
