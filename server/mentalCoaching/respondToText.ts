import { compact } from 'es-toolkit';
import {
  prependReply,
  type ChatState,
  type Reply,
  type Turn,
} from './chatState';
import { listChoices } from './choices';
import type { Classification } from './classifier/scorer';
import { DIALOGUES } from './dialogues';
import type { ArcherContext } from './dialogues/dialogue';
import { offerTopics, startDialogue } from './dialogueTurns';
import { matchKeywords, matchLabel } from './typedAnswers';

const SUGGESTED_TOPIC_COUNT = 3;

const CRISIS_REPLY: Reply = {
  text: 'It sounds as if you may be going through something very painful. I’m sorry, and I’m glad you said it. You matter, and you deserve a real person to talk to, which I am not.\n\nIf you might hurt yourself, or someone is in danger, call your emergency number now. A crisis line will listen at any hour: 988 in the US and Canada, 116 123 in the UK and Ireland. If you can, ask someone you trust to be with you.',
  action: { type: 'openHelp' },
};

const CONTINUED_CRISIS_REPLY: Reply = {
  text: 'Your safety comes first, and you do not have to face this alone. Please call a crisis line or your emergency number, or tell someone near you how you feel. If I misread you, tell me with the button below.',
  action: { type: 'openHelp' },
};

const POSSIBLE_CRISIS_REPLY: Reply = {
  text: 'If this is about more than archery, and you feel low or unsafe, there are people you can talk to right now.',
  action: { type: 'openHelp' },
};

const PAIN_REPLY: Reply = {
  text: 'If something hurts, stop shooting and see a doctor or a physiotherapist first.',
};

function selectTopicTurn(
  state: ChatState,
  { topics, isConfident }: Classification,
  context: ArcherContext,
): Turn {
  const topic = isConfident ? topics[0] : undefined;
  const currentTopic = state.kind === 'question' ? state.topic : undefined;

  if (state.kind === 'question' && currentTopic !== 'offTopic') {
    const otherTopic =
      topic === currentTopic || topic === 'offTopic' ? undefined : topic;
    const text = otherTopic
      ? 'That may be a different topic. You can switch to it, or pick the closest answer to my question.'
      : 'I’m an automated guide, and I can’t tell which answer that is. Which of these is closest?';
    return { replies: [{ text }], state: { ...state, otherTopic } };
  }
  if (!topic) {
    return offerTopics(
      'I’m not sure that I understood. Is it one of these?',
      topics.slice(0, SUGGESTED_TOPIC_COUNT),
    );
  }
  const preamble =
    topic === 'offTopic'
      ? 'I found no topic for that.'
      : `The closest topic I have is ${DIALOGUES[topic].label.toLowerCase()}.`;
  return startDialogue(topic, context, preamble);
}

/** After a crisis message, only the archer's own tap leads back to archery. */
export function respondToText(
  state: ChatState,
  text: string,
  classification: Classification,
  context: ArcherContext,
): Turn {
  if (state.kind === 'crisis')
    return { replies: [CONTINUED_CRISIS_REPLY], state };
  if (classification.isCrisis)
    return { replies: [CRISIS_REPLY], state: { kind: 'crisis' } };
  const choices = listChoices(state);
  const choice = matchLabel(choices, text);
  if (choice) return choice.takeTurn(context);

  const { topics, isConfident, mayBeCrisis, mentionsPain } = classification;
  const isPainFirst = topics[0] === 'pain';
  const isInPainDialogue = state.kind === 'question' && state.topic === 'pain';
  if (isPainFirst && isConfident && !mayBeCrisis && !isInPainDialogue)
    return startDialogue('pain', context);

  const cautions = compact([
    mayBeCrisis && POSSIBLE_CRISIS_REPLY,
    (isPainFirst || mentionsPain) && PAIN_REPLY,
  ]);
  const keywordChoice = matchKeywords(choices, text);
  if (keywordChoice && cautions.length === 0) {
    return prependReply(
      { text: `I took that as “${keywordChoice.label}”.` },
      keywordChoice.takeTurn(context),
    );
  }

  // A dialogue's introduction would scroll a caution out of view.
  const turn = selectTopicTurn(
    state,
    { ...classification, isConfident: isConfident && cautions.length === 0 },
    context,
  );
  return { ...turn, replies: [...cautions, ...turn.replies] };
}
