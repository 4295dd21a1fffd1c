import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { parseInviteLink } from '../features/auth';
import { BufferedEmitter } from '../shared/lib/BufferedEmitter';
import { type RouteParams, useAppNavigation } from '../shared/navigation';

type InviteLinks = BufferedEmitter<RouteParams['RedeemInvite']>;

/**
 * Emits each invite link once. NavigationContainer's `linking` would open the launch URL again
 * whenever a sign-in or sign-out replaces the container.
 */
export function useInviteLinks(): InviteLinks {
  const [links] = useState<InviteLinks>(() => new BufferedEmitter());

  useEffect(() => {
    function handleUrl(url: string | null | undefined): void {
      const invite = parseInviteLink(url ?? '');
      if (invite) {
        links.emitValue(invite);
      }
    }

    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', event => handleUrl(event.url));
    return () => subscription.remove();
  }, [links]);

  return links;
}

/** Render it after a navigator that has the `RedeemInvite` screen. */
export function InviteLinkHandler({ links }: { links: InviteLinks }): null {
  const navigation = useAppNavigation();
  useEffect(
    () => links.setListener(invite => navigation.navigate('RedeemInvite', invite)),
    [links, navigation],
  );
  return null;
}
