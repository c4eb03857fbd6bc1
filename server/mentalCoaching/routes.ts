import { HOUR_MS } from '../../core/durations';
import {
  deleteMentalConversationEndpoint,
  getMentalConversationEndpoint,
  listMentalConversationsEndpoint,
  sendMentalMessageEndpoint,
  startMentalConversationEndpoint,
  type MentalConversation,
} from '../../core/protocol/mentalChat';
import { enforceRateLimit, type RateLimit } from '../auth/rateLimit';
import type { ServerContext } from '../context';
import { registerEndpoint } from '../http/registerEndpoint';
import { listChoices } from './choices';
import {
  createTopicClassifier,
  type TopicClassifier,
} from './classifier/topicClassifier';
import { addMessage, startConversation } from './conversationActions';
import {
  deleteConversation,
  getConversation,
  listConversations,
  type ConversationRow,
} from './conversationQueries';

const MESSAGES_PER_ACCOUNT: RateLimit = {
  name: 'mentalMessagesPerAccount',
  maxRequestCount: 600,
  windowMs: HOUR_MS,
};

function toConversation({
  id,
  topic,
  updatedAt,
  messages,
  state,
}: ConversationRow): MentalConversation {
  return {
    id,
    topic,
    updatedAt,
    messages,
    choices: listChoices(state).map(({ label }) => label),
  };
}

export function registerMentalCoachingRoutes(context: ServerContext): void {
  const { app, database } = context;
  // Created on first use, so that a process that serves no chat holds no encoder.
  let classifier: Promise<TopicClassifier> | undefined;
  app.addHook('onClose', async () => (await classifier)?.stopWorker());

  async function classifyMessage(text: string) {
    classifier ??= createTopicClassifier();
    return (await classifier).classifyMessage(text);
  }

  registerEndpoint(
    app,
    listMentalConversationsEndpoint,
    async ({ caller }) => ({
      conversations: await listConversations(database, caller.accountId),
    }),
  );

  registerEndpoint(app, startMentalConversationEndpoint, async ({ caller }) =>
    toConversation(await startConversation(context, caller.accountId)),
  );

  registerEndpoint(
    app,
    getMentalConversationEndpoint,
    async ({ caller, params: { id } }) =>
      toConversation(
        await getConversation(database, { ownerId: caller.accountId, id }),
      ),
  );

  registerEndpoint(
    app,
    deleteMentalConversationEndpoint,
    async ({ caller, params: { id } }) => {
      await deleteConversation(database, { ownerId: caller.accountId, id });
      return {};
    },
  );

  registerEndpoint(
    app,
    sendMentalMessageEndpoint,
    async ({ caller: { accountId }, params: { id }, body }) => {
      await enforceRateLimit(context, MESSAGES_PER_ACCOUNT, accountId);
      const classification = body.isChoice
        ? null
        : await classifyMessage(body.text);
      return toConversation(
        await addMessage(
          context,
          { ownerId: accountId, id },
          { ...body, classification },
        ),
      );
    },
  );
}
