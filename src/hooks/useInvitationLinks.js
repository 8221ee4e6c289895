import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from './useServices';

/** Opens a tapped iCloud invitation for confirmation. The router itself opens motta://join links. */
export function useInvitationLinks() {
  const { icloud } = useServices().sharingProviders;
  useEffect(
    () =>
      icloud?.addInvitationListener(({ url }) =>
        router.navigate({ pathname: '/join', params: { invitation: url } }),
      ),
    [icloud],
  );
}
