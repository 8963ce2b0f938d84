import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { parseLink, type ContentLink } from '../domain/links';
import { useAdapters } from '../services/PlatformContext';
import { syncCatalog, useAppDispatch } from '../store';
import type { StackParamList } from './types';

/** Opens each `understudy://` link once. A link that arrives before `canNavigate` waits for it. */
export function useDeepLinks(
  navigation: NavigationContainerRef<StackParamList>,
  canNavigate: boolean,
): void {
  const { deepLinks } = useAdapters();
  const dispatch = useAppDispatch();
  const [link, setLink] = useState<ContentLink | null>(null);
  const openedLinkRef = useRef<ContentLink | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null) {
      const receivedLink = url === null ? null : parseLink(url);
      if (receivedLink) setLink(receivedLink);
    }
    void deepLinks.getInitialUrl().then(receiveUrl);
    return deepLinks.subscribe(receiveUrl);
  }, [deepLinks]);

  useEffect(() => {
    if (!canNavigate || !link || link === openedLinkRef.current) return;
    openedLinkRef.current = link;
    // The sender's catalog can be newer than this phone's.
    void dispatch(syncCatalog());
    if (link.kind === 'title') {
      navigation.navigate('Title', { titleId: link.id });
    } else {
      navigation.navigate('Dilemma', { dilemmaId: link.id });
    }
  }, [canNavigate, link, navigation, dispatch]);
}
