export function useInvitationLinks() {}
