export function useFamilySync(): void {}
