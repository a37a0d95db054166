export function useInviteLinks(_canNavigate: boolean): void {}
