import { config } from "zod";

// zod would compile schemas with `new Function`, which the web app's content security policy forbids.
// This must run before any schema is made.
config({ jitless: true });
