import { hashPassword } from '../src/auth/password-hash.js';
import { planIdSchema } from '../src/plans/subscription-plan.js';
import type { UsersRepository } from '../src/users/users.repository.js';

export const TEST_PASSWORD = 'roomwright-dev';
export const TEST_LOGINS = planIdSchema.options.map((planId) => ({
  planId,
  email: `${planId}@roomwright.test`,
}));

/** Creates the logins that are missing, and leaves existing ones as they are. */
export async function seedTestLogins(users: UsersRepository): Promise<void> {
  const passwordHash = await hashPassword(TEST_PASSWORD);
  for (const { email, planId } of TEST_LOGINS) {
    const user = await users.insertPasswordUser(email, passwordHash);
    if (user) await users.setPlan(user.id, planId, null);
  }
}
