import type { KeepAwake } from '@/services/keepAwake';

interface FakeKeepAwake extends KeepAwake {
  isActive: () => boolean;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const locks = new Set<symbol>();
  return {
    acquire() {
      const lock = Symbol();
      locks.add(lock);
      return () => void locks.delete(lock);
    },
    isActive: () => locks.size > 0,
  };
}
