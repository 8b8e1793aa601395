/** An account without a username is named by its email address, which snapshots must not hold. */
export function removeEmailDomain(accountName: string): string {
	return accountName.replace(/@\S+\.\S+/g, "");
}
