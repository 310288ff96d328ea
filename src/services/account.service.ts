export type AccountService = ReturnType<typeof createAccountService>;

export function createAccountService(_dependencies: object) {
  return {};
}
