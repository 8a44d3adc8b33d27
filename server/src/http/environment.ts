import type { HttpBindings } from '@hono/node-server';
import type { Dependencies } from '../dependencies.ts';
import type { Actor } from '../features/auth/actor.ts';
import type { StreamRegistry } from '../features/events/streamRegistry.ts';

export interface AppEnvironment {
  Bindings: HttpBindings;
  Variables: {
    dependencies: Dependencies;
    streamRegistry: StreamRegistry;
    /** Set by the authentication middleware. */
    actor: Actor;
  };
}
