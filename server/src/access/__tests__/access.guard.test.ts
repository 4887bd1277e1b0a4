import { Reflector } from '@nestjs/core';
import { ExecutionContextHost } from '@nestjs/core/helpers/execution-context-host.js';
import { expect, it } from 'vitest';
import { AccessGuard } from '../access.guard.js';

it('denies a route that declares no access rule', async () => {
  class UndeclaredController {}
  function listRecords() {}
  const guard = new AccessGuard(new Reflector(), undefined as never, undefined as never);

  const result = guard.canActivate(new ExecutionContextHost([], UndeclaredController, listRecords));

  await expect(result).rejects.toThrow('listRecords declares no @Access rule');
});
