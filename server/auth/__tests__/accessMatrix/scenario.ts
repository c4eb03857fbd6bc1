import { randomUUID } from 'node:crypto';
import { inArray } from 'drizzle-orm';
import { intersection } from 'es-toolkit';
import { linkAccounts } from '../../../../dev/demo/linkAccounts';
import { links, messages } from '../../../db/schema/links';
import { blockPeer, revokeLink } from '../../../links/revokeLinks';
import { authenticateCaller } from '../../authentication';
import { signPath } from '../../signedPaths';

const LINK_KINDS = {
  coach: 'coach',
  revokedCoach: 'coach',
  friend: 'friend',
  blockedFriend: 'friend',
};

export const PEERS = Object.keys(LINK_KINDS);
/** The owner is last, so that the others make their attempts before any deletion by the owner. */
export const SIGNED_IN = ['stranger', ...PEERS, 'owner'];
export const ACTORS = ['nobody', ...SIGNED_IN];

/** A premium account for each signed-in actor, by name, and the owner's links to them. */
export async function createScenario(backend) {
  const { app, dependencies } = backend;
  const { database } = dependencies;
  const accounts = Object.fromEntries(
    await Promise.all(
      SIGNED_IN.map(async name => [
        name,
        await backend.createAccount({ name, role: 'coach', isPremium: true }),
      ]),
    ),
  );
  const ownerId = accounts.owner.accountId;
  const linksByPeer = {};
  let lastSequence = 0;

  for (const [peer, kind] of Object.entries(LINK_KINDS)) {
    linksByPeer[peer] = await linkAccounts(
      dependencies,
      kind,
      accounts[peer].accountId,
      ownerId,
    );
  }
  await revokeLink(dependencies, linksByPeer.revokedCoach);
  await blockPeer(dependencies, ownerId, linksByPeer.blockedFriend);

  return {
    ...accounts,
    backend,
    dependencies,
    ownerId,

    /** Undoes a revocation by an earlier attempt. */
    restoreLinks: () =>
      database
        .update(links)
        .set({ status: 'active' })
        .where(
          inArray(links.id, [linksByPeer.coach.id, linksByPeer.friend.id]),
        ),

    /** The owner's link with `actor`; for an actor without one, the link with the coach. */
    getLinkId: actor => (linksByPeer[actor] ?? linksByPeer.coach).id,

    /** Resolves to the response body, and throws if the request fails. */
    async sendAsOwner(route, payload, extra) {
      const { status, body } = await accounts.owner.sendRequest(
        route,
        payload,
        extra,
      );
      if (status !== 200) throw new Error(`${route} failed: ${body.message}`);
      return body;
    },

    /** Attaches the record in every link, as if before the revocation and the block. */
    async shareWithPeers(attachmentType, attachmentId) {
      lastSequence += 1;
      await database.insert(messages).values(
        PEERS.map(peer => ({
          id: randomUUID(),
          linkId: linksByPeer[peer].id,
          sequence: lastSequence,
          senderId: ownerId,
          body: '',
          attachmentType,
          attachmentId,
          sentAt: new Date().toISOString(),
        })),
      );
    },

    /** The query of a valid signed `path`, as `actor` could have obtained it while still allowed. */
    async getSignedQuery(actor, path) {
      if (actor === 'nobody') return {};
      const caller = await authenticateCaller(
        app,
        dependencies,
        accounts[actor].accessToken,
      );
      const [, query] = signPath(dependencies, path, caller).split('?');
      return Object.fromEntries(new URLSearchParams(query));
    },
  };
}

/**
 * Two rows for a route or event on a link: each actor on their own link with the owner, and
 * every actor on the coach's. `arrange` takes `(linkId, scenario)`.
 */
export function createLinkRows(name, allowed, arrange = () => ({})) {
  const createArrange = getPeer => async (scenario, actor) => {
    await scenario.restoreLinks();
    const linkId = scenario.getLinkId(getPeer(actor));
    const request = await arrange(linkId, scenario);
    return { ...request, params: { linkId, ...request.params } };
  };
  return [
    {
      name,
      variant: "the actor's link",
      allowed,
      arrange: createArrange(actor => actor),
    },
    {
      name,
      variant: "the coach's link",
      allowed: intersection(allowed, ['owner', 'coach']),
      arrange: createArrange(() => 'coach'),
    },
  ];
}
