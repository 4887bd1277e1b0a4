/** Calls the routes that only the server's temporary dev entry has. */
export function createDevServerControls(serverUrl: string) {
  async function patchRecord(path: string, changes: object): Promise<void> {
    const response = await fetch(`${serverUrl}/dev${path}`, {
      method: 'PATCH',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(changes),
    });
    if (!response.ok) throw new Error(`PATCH /dev${path} returned ${response.status}`);
  }

  return {
    updateLink: (linkId: string, changes: { viewCount?: number; expiresAt?: string }) =>
      patchRecord(`/links/${linkId}`, changes),

    async findResetCode(email: string): Promise<string | null> {
      const response = await fetch(`${serverUrl}/dev/reset-codes/${email}`);
      return ((await response.json()) as { code: string | null }).code;
    },
  };
}
