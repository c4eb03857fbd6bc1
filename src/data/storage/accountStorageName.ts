export function getAccountStorageName(accountId: string): string {
  return `account-${accountId}`;
}
