import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

/** Sign-in limits apply per address, so each test uses its own. */
export const createEmailAddress = () => `driver-${randomUUID().slice(0, 8)}@example.com`;

async function fetchMail(address) {
  const query = new URLSearchParams({ to: address });
  const response = await fetch(`${process.env.API_URL}/dev/mail?${query}`);
  return response.json();
}

/** Waits until `address` has received `messageCount` messages, and returns the newest code. */
export async function waitForSignInCode(address, messageCount = 1) {
  await expect.poll(() => fetchMail(address)).toHaveLength(messageCount);
  const [newestMessage] = await fetchMail(address);
  return newestMessage.text.match(/\b\d{6}\b/)[0];
}
