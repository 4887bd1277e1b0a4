import { fork } from 'node:child_process';
import { once } from 'node:events';
import { resolveServerPath } from '../server-path.js';
import { DerivationError } from './derivation/derivation-error.js';
import {
  derivationFailureSchema,
  type DerivationRequest,
} from './derivation/derivation-protocol.js';

export const DERIVATION_PROCESS_PATH = resolveServerPath('dist/derivation-process.js');

interface DerivationOptions {
  timeoutMs: number;
  signal?: AbortSignal;
}

/**
 * Writes the share files to `request.outputDirectory` from a child process, which can be killed
 * and whose crash leaves the API running. Rejects with `DerivationError` when the file is at fault.
 */
export async function runDerivation(
  request: DerivationRequest,
  { timeoutMs, signal }: DerivationOptions,
): Promise<void> {
  const child = fork(DERIVATION_PROCESS_PATH, [JSON.stringify(request)], {
    // The process parses untrusted files, so it inherits no secrets.
    env: {},
    // With a heap limit above the cap, the process's own monitor always acts first.
    execArgv: [`--max-old-space-size=${request.memoryLimitMb * 2}`],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
    signal,
  });
  const messages: unknown[] = [];
  child.on('message', (message) => messages.push(message));
  await once(child, 'close');

  if (messages.length > 0) {
    const { code, message } = derivationFailureSchema.parse(messages[0]);
    throw new DerivationError(code, message);
  }
  if (child.exitCode === 0) return;
  if (child.killed) throw new DerivationError('timeout', `Derivation exceeded ${timeoutMs} ms`);
  if (child.signalCode === 'SIGKILL') {
    throw new DerivationError('out_of_memory', `Derivation exceeded ${request.memoryLimitMb} MB`);
  }
  throw new Error(`The derivation process ended with ${child.signalCode ?? child.exitCode}`);
}
