import { differenceBy } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { LinkKind } from '../../../core/protocol/links';
import { useToast } from '../../components/overlays/ToastContext';
import { useLinksQuery } from '../../data/links/linkQueries';

/** Names a peer who redeems a code of `kind` while the screen is mounted. */
export function useNewLinkToast(kind: LinkKind): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const { data: links } = useLinksQuery(kind === 'coach' ? 'student' : kind);
  const previousLinks = useRef(links);

  useEffect(() => {
    if (!links) return;
    const [newLink] = differenceBy(
      links,
      previousLinks.current ?? links,
      link => link.id,
    );
    previousLinks.current = links;
    if (!newLink) return;
    const { name } = newLink.peer;
    showToast({ message: t(`links.codes.${kind}.redeemed`, { name }) });
  }, [kind, links, showToast, t]);
}
